import type { ReactElement } from 'react';
import { OptionList } from '../../../components/OptionList';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { FailureCard } from '../../../components/StateCard';
import { useListedMakes } from '../../../hooks/useListedMakes';
import { t } from '../../../i18n';
import { radii } from '../../../theme';

interface NameOptionsProps {
  /** Lists this make's models. Without it, lists the makes. */
  make?: string;
  value: string | undefined;
  onChange: (name: string | undefined) => void;
}

/** The makes, or the models of one make, that are for sale. */
export function NameOptions({ make, value, onChange }: NameOptionsProps): ReactElement {
  const state = useListedMakes();

  if (state.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonBlock height={300} borderRadius={radii.card} />
      </Skeleton>
    );
  }
  if (state.status === 'failed') {
    return (
      <FailureCard
        title={t('listings.filters.makesFailedTitle')}
        message={t('listings.detail.failedMessage')}
        isOffline={state.error.kind === 'offline'}
        onRetry={state.retry}
      />
    );
  }

  const { makes } = state.data;
  const names = make
    ? (makes.find((listed) => listed.make === make)?.models ?? [])
    : makes.map((listed) => listed.make);
  const anyLabel = t(make ? 'listings.filters.anyModel' : 'listings.filters.anyMake');
  return (
    <OptionList
      label={t(make ? 'listings.filters.model' : 'listings.filters.make')}
      options={[
        { label: anyLabel, value: undefined },
        ...names.map((name) => ({ label: name, value: name })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
