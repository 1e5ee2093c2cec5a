import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Chip, ChipRow } from '../../../components/Chip';
import { StateCard } from '../../../components/StateCard';
import { useRatings } from '../../../hooks/useRatings';
import { t } from '../../../i18n';
import { isRated, selectVariant } from '../../../services/report/ratings';
import { spacing } from '../../../theme';
import { useReport } from '../ReportContext';
import { SECTION_ICONS } from '../icons';
import { SectionPage } from '../section/SectionPage';
import { SectionSkeleton } from '../section/SectionSkeleton';
import { CurrentRating, Pre2011Rating } from './RatingCards';

interface VariantChipsProps {
  variants: Schemas['CrashRating'][];
  selectedId: number;
}

function VariantChips({ variants, selectedId }: VariantChipsProps) {
  const { updateChoices } = useReport();
  return (
    <View style={styles.chipRow}>
      <ChipRow>
        <View role="radiogroup" aria-label={t('report.ratings.variantsLabel')} style={styles.chips}>
          {variants.map(({ variantId, label }) => (
            <Chip
              key={variantId}
              role="radio"
              aria-checked={variantId === selectedId}
              isSelected={variantId === selectedId}
              label={label}
              onPress={() => updateChoices({ variantId })}
            />
          ))}
        </View>
      </ChipRow>
    </View>
  );
}

function NotRatedCard() {
  return (
    <StateCard
      icon={SECTION_ICONS.ratings}
      title={t('common.notRated')}
      message={t('report.ratings.notRatedMessage')}
    />
  );
}

function Ratings({ variants, usesPre2011Scale }: Schemas['RatingsResponse']) {
  const variant = selectVariant(variants, useReport().choices.variantId);
  if (!variant) return <NotRatedCard />;
  const Rating = usesPre2011Scale ? Pre2011Rating : CurrentRating;
  return (
    <>
      <VariantChips variants={variants} selectedId={variant.variantId} />
      {isRated(variant) ? <Rating variant={variant} /> : <NotRatedCard />}
    </>
  );
}

export function RatingsSection(): ReactElement {
  return (
    <SectionPage
      section="ratings"
      state={useRatings(useReport().query)}
      skeleton={<SectionSkeleton cardHeights={[160, 160]} />}
    >
      {(response) => <Ratings {...response} />}
    </SectionPage>
  );
}

const styles = StyleSheet.create({
  chipRow: { marginVertical: -spacing.xs },
  chips: { flexDirection: 'row', gap: spacing.sm },
});
