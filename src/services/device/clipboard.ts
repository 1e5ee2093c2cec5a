import { getStringAsync, setStringAsync } from 'expo-clipboard';

export interface Clipboard {
  readText(): Promise<string>;
  /** Rejects if the text was not copied. */
  writeText(text: string): Promise<void>;
}

export const deviceClipboard: Clipboard = {
  readText: () => getStringAsync(),
  async writeText(text) {
    if (!(await setStringAsync(text))) throw new Error('setStringAsync returned false');
  },
};
