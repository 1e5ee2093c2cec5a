import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { Badge } from '../../../components/Badge';
import { useGarageRecallCheck } from '../../../hooks/useGarageRecallCheck';
import { t } from '../../../i18n';
import { useReport } from '../ReportContext';
import { BadgeRow } from '../section/SectionText';

const HasNewRecallContext = createContext(false);

interface NewRecallProviderProps {
  isRecallsSectionVisible: boolean;
  children: ReactNode;
}

/** Runs a saved car's recall check without re-rendering `children` when the recalls arrive. */
export function NewRecallProvider({
  isRecallsSectionVisible,
  children,
}: NewRecallProviderProps): ReactElement {
  const { hasNewRecall } = useGarageRecallCheck(useReport().query, isRecallsSectionVisible);
  return <HasNewRecallContext value={hasNewRecall}>{children}</HasNewRecallContext>;
}

export function NewRecallBadge(): ReactNode {
  if (!useContext(HasNewRecallContext)) return null;
  return (
    <BadgeRow>
      <Badge label={t('common.newRecall')} color="danger" icon="bell" />
    </BadgeRow>
  );
}
