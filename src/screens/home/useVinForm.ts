import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { VinEntryRequest } from '../../navigation/routes';
import {
  findVinsInPastedText,
  getPastedText,
  MAX_PASTED_LENGTH,
} from '../../services/vin/pastedText';
import { VIN_LENGTH } from '../../services/vin/vinFormat';
import { normalizeVinInput, validateVin, type VinValidation } from '../../services/vin/vinInput';

interface FormState {
  input: string;
  /** Whether the shopper considers `input` finished, so that a short one is an error. */
  isFinished?: boolean;
  pasteError?: string;
  scannerFailure?: VinEntryRequest['scannerFailure'];
}

export interface VinForm {
  input: string;
  error: string | null;
  notice: string | null;
  hasCheckDigitMismatch: boolean;
  /** `input` with O, I and Q replaced, if that gives a whole VIN. */
  correction: string | null;
  /** The VINs of the last pasted text that held several. */
  choices: string[];
  isChoosing: boolean;
  cancelChoice: () => void;
  fillInput: (input: string) => void;
  changeText: (text: string) => void;
  pasteClipboard: () => Promise<void>;
  submitForm: () => void;
}

function describeError(validation: VinValidation, isFinished = false): string | null {
  switch (validation.status) {
    case 'invalid_character':
      return t('home.errors.invalidCharacter', { character: validation.character });
    case 'forbidden_letter': {
      const { character } = validation;
      const digit = t(character === 'I' ? 'home.errors.digits.one' : 'home.errors.digits.zero');
      return t('home.errors.forbiddenLetter', { character, digit });
    }
    case 'too_long':
      return t('home.errors.wrongLength', { length: validation.length });
    case 'too_short':
      return isFinished ? t('home.errors.wrongLength', { length: validation.length }) : null;
    case 'empty':
      return isFinished ? t('home.errors.empty') : null;
    default:
      return null;
  }
}

function getCorrection(validation: VinValidation): string | null {
  const correction = validation.status === 'forbidden_letter' ? validation.correction : null;
  return correction?.length === VIN_LENGTH ? correction : null;
}

export function useVinForm(
  entryRequest: VinEntryRequest | undefined,
  onSubmit: (vin: string) => void,
): VinForm {
  const { clipboard } = useServices();
  const [state, setState] = useState<FormState>({ input: '' });
  const [choice, setChoice] = useState({ vins: [] as string[], isOpen: false });
  const [appliedRequest, setAppliedRequest] = useState<VinEntryRequest>();
  if (entryRequest && entryRequest !== appliedRequest) {
    setAppliedRequest(entryRequest);
    setState({
      input: entryRequest.vin ?? state.input,
      scannerFailure: entryRequest.scannerFailure,
    });
  }
  const validation = validateVin(state.input);

  const cancelChoice = () => setChoice(({ vins }) => ({ vins, isOpen: false }));
  const showPasteError = (pasteError: string) => setState(({ input }) => ({ input, pasteError }));

  function fillInput(input: string) {
    cancelChoice();
    setState({ input, isFinished: input !== '' });
  }

  function pasteText(text: string) {
    if (text.trim() === '') return showPasteError(t('home.paste.nothingCopied'));
    if (text.length > MAX_PASTED_LENGTH) return showPasteError(t('home.paste.tooLong'));
    const vins = findVinsInPastedText(text);
    if (vins.length > 1) setChoice({ vins, isOpen: true });
    else if (vins[0]) fillInput(vins[0]);
    else showPasteError(t('home.paste.noVin'));
  }

  function changeText(text: string) {
    const pastedText = getPastedText(state.input, text);
    if (pastedText === null) setState({ input: normalizeVinInput(text) });
    else pasteText(pastedText);
  }

  function submitForm() {
    setState({ input: state.input, isFinished: true });
    if (describeError(validation, true) === null) onSubmit(state.input);
  }

  return {
    input: state.input,
    error: state.pasteError ?? describeError(validation, state.isFinished),
    notice: state.scannerFailure ? t(`home.scannerNotices.${state.scannerFailure}`) : null,
    hasCheckDigitMismatch: validation.status === 'check_digit_mismatch',
    correction: getCorrection(validation),
    choices: choice.vins,
    isChoosing: choice.isOpen,
    cancelChoice,
    fillInput,
    changeText,
    pasteClipboard: () =>
      clipboard.readText().then(pasteText, () => showPasteError(t('home.paste.failed'))),
    submitForm,
  };
}
