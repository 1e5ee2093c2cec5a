import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Schemas } from '../../../api/types';
import { AppText } from '../../../components/AppText';
import { Card, CardGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Stars } from '../../../components/Stars';
import { t } from '../../../i18n';
import {
  CRASH_TESTS,
  listStars,
  type RatedTest,
  SEAT_TESTS,
} from '../../../services/report/ratings';
import { spacing } from '../../../theme';
import { Caption, Notice } from '../section/SectionText';

interface RatingProps {
  variant: Schemas['CrashRating'];
}

function StarRows({ variant, tests }: RatingProps & { tests: readonly RatedTest[] }) {
  return (
    <CardGroup>
      {tests.map((test) => {
        const count = variant[test];
        return (
          <ListRow
            key={test}
            title={t(`report.ratings.${test}`)}
            value={count === null ? t('common.notRated') : undefined}
            trailing={count !== null && <Stars count={count} />}
          />
        );
      })}
    </CardGroup>
  );
}

function OverallCard({ count }: { count: number | null }) {
  return (
    <Card style={styles.overall}>
      <AppText variant="captionStrong" color="textMuted" role="heading">
        {t('report.ratings.overall')}
      </AppText>
      {count === null ? (
        <AppText variant="title" color="textMuted">
          {t('common.notRated')}
        </AppText>
      ) : (
        <>
          <AppText variant="hero" aria-hidden>
            {count}
            <AppText variant="heading" color="textMuted" style={styles.suffix}>
              {` ${t('report.ratings.outOfFive')}`}
            </AppText>
          </AppText>
          <Stars count={count} size={28} />
        </>
      )}
    </Card>
  );
}

export function CurrentRating({ variant }: RatingProps): ReactElement {
  return (
    <>
      <OverallCard count={variant.overall} />
      <StarRows variant={variant} tests={CRASH_TESTS} />
      <Caption>{t('report.ratings.weightCaveat')}</Caption>
      {listStars(variant, SEAT_TESTS).length > 0 && (
        <>
          <AppText variant="heading" role="heading" style={styles.heading}>
            {t('report.ratings.bySeat')}
          </AppText>
          <StarRows variant={variant} tests={SEAT_TESTS} />
        </>
      )}
    </>
  );
}

/** Before 2011 NHTSA gave stars per seat and for rollover, and no overall rating. */
export function Pre2011Rating({ variant }: RatingProps): ReactElement {
  return (
    <>
      <Notice message={t('report.ratings.pre2011Notice')} />
      <StarRows variant={variant} tests={[...SEAT_TESTS, 'rollover']} />
      <Caption>{t('report.ratings.pre2011WeightCaveat')}</Caption>
    </>
  );
}

const styles = StyleSheet.create({
  overall: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xl },
  // A nested text's line height would replace the figure's on Android.
  suffix: { lineHeight: undefined, letterSpacing: 0 },
  heading: { marginTop: spacing.xs },
});
