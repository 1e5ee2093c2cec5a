import type { ReactElement } from 'react';
import { t } from '../i18n';
import { InlineNotice } from './InlineNotice';

export function CheckDigitWarning(): ReactElement {
  return <InlineNotice icon="triangle-exclamation" message={t('home.vin.checkDigitMismatch')} />;
}
