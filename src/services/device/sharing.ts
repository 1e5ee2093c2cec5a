import { Platform, Share } from 'react-native';
import { deviceClipboard } from './clipboard';

export interface Sharing {
  /** Opens the system share sheet. A browser that has none gets `text` on its clipboard. */
  shareText(text: string): Promise<'shared' | 'copied' | 'dismissed'>;
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    if (Platform.OS === 'web' && !navigator.share) {
      await deviceClipboard.writeText(text);
      return 'copied';
    }
    try {
      await Share.share({ message: text });
      return 'shared';
    } catch (error) {
      // Browsers reject when the sheet is closed without a choice.
      if (error instanceof Error && error.name === 'AbortError') return 'dismissed';
      throw error;
    }
  },
};
