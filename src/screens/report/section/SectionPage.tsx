import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import type { Schemas } from '../../../api/types';
import { SavedBanner } from '../../../components/SavedBanner';
import { screenStyles } from '../../../components/Screen';
import type { ResourceState } from '../../../hooks/useResource';
import type { DataSection } from '../../../services/report/sections';
import { SectionFooter } from './SectionFooter';
import { SectionFailure, UnmatchedCard } from './SectionProblems';

/** Room for a field's error between the field and the keyboard. */
const KEYBOARD_OFFSET = 64;

export type SectionData = Pick<
  Schemas['RecallsResponse'],
  'fetchedAt' | 'isModelMatched' | 'searchedNames'
>;

export function SectionSavedBanner({ state }: { state: ResourceState<unknown> }): ReactNode {
  if (state.status !== 'ready' || !state.savedAt) return null;
  return (
    <SavedBanner savedAt={state.savedAt} isRefreshing={state.isRefreshing} onRetry={state.retry} />
  );
}

interface SectionPageProps<Data> {
  section: DataSection;
  state: ResourceState<Data>;
  skeleton: ReactNode;
  /** A control that stays in every state. */
  header?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Renders a matched response, which may be empty. */
  children: (data: Data) => ReactNode;
}

/** A section's scroll view, with the states that every section shares. */
export function SectionPage<Data extends SectionData>({
  section,
  state,
  skeleton,
  header,
  scrollRef,
  children,
}: SectionPageProps<Data>): ReactElement {
  function renderBody() {
    if (state.status === 'loading') return skeleton;
    if (state.status === 'failed') {
      return <SectionFailure section={section} error={state.error} onRetry={state.retry} />;
    }
    return state.data.isModelMatched ? children(state.data) : <UnmatchedCard section={section} />;
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      tabIndex={0}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={screenStyles.content}
    >
      <SectionSavedBanner state={state} />
      {header}
      {renderBody()}
      <SectionFooter section={section} data={state.data} />
    </KeyboardAwareScrollView>
  );
}
