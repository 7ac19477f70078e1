import { observer } from 'mobx-react-lite';

import { useBinderStore, useTimeDisplay } from '../../components/BinderContext';
import { useAppNavigation } from '../../components/routes';
import { AWAY_REASON_LABELS, formatStayTimes } from '../../domain/awayPeriod';
import { listAwayStays } from '../../store/awayStays';
import { RowGroup } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export const EarlierStaysSection = observer(function EarlierStaysSection() {
  const navigation = useAppNavigation();
  const binderStore = useBinderStore();
  const display = useTimeDisplay();
  const { binderId } = binderStore;
  const stays = listAwayStays(binderStore)
    .filter(({ endsAt }) => endsAt !== null)
    .reverse();
  if (stays.length === 0) return null;

  return (
    <Section title="Earlier stays">
      <RowGroup>
        {stays.map((stay) => {
          const [awayPeriodId] = stay.periodIds;
          return (
            <Row
              key={awayPeriodId}
              title={AWAY_REASON_LABELS[stay.reason]}
              subtitle={formatStayTimes(stay, display)}
              onPress={() => navigation.replace('AwayPeriodForm', { binderId, awayPeriodId })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
});
