import { sumCents } from '@monitor-fiscal/domain';
import type { FundTotal, TransfersOverview } from '@monitor-fiscal/domain/transfers';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BigFigure,
  FactRow,
  Icon,
  InfoCard,
  LabelledBar,
  Money,
  Tappable,
} from '../../../components';
import { useFormats } from '../../../hooks/useFormats';
import { openRoute } from '../../../navigation/open';
import { styles } from './Cards.styles';

const FUNDS = ['health', 'education'] as const;
const centsOf = (fund: FundTotal) => fund?.totalCents ?? null;

export function RecentTransfersCard({ overview }: { overview: TransfersOverview }) {
  const { t } = useTranslation('home');
  const { monthName, relativeDay } = useFormats();
  const { last30Days: recent, thisMonth } = overview;
  const count = (recent.health?.count ?? 0) + (recent.education?.count ?? 0);
  const whole = sumCents(FUNDS, fund => Math.max(centsOf(recent[fund]) ?? 0, 0));

  return (
    <InfoCard
      label={t('transfers.label')}
      onPress={() => openRoute('Transfers', { period: 'last30Days' })}
    >
      <BigFigure
        cents={recent.totalCents}
        tone="good"
        caption={
          recent.totalCents === null
            ? t('transfers.unknown')
            : t('transfers.count', { count, to: relativeDay(recent.knownThrough) })
        }
      />
      <View>
        {FUNDS.map(fund => (
          <Tappable
            key={fund}
            style={styles.tappableBar}
            onPress={() => openRoute('Transfers', { fund, period: 'last30Days' })}
          >
            <LabelledBar
              label={t(`transfers.${fund}`)}
              value={<Money short cents={centsOf(recent[fund])} />}
              fraction={(centsOf(recent[fund]) ?? 0) / whole}
              tone={fund === 'health' ? 'good' : 'info'}
            />
          </Tappable>
        ))}
        <Tappable
          style={styles.thisMonth}
          onPress={() => openRoute('Transfers', { fund: 'health', period: 'month' })}
        >
          <View style={styles.fills}>
            <FactRow
              label={t('transfers.healthIn', { month: monthName(thisMonth.month) })}
              value={<Money short cents={centsOf(thisMonth.health)} />}
            />
          </View>
          <Icon name="chevron-right" size={20} />
        </Tappable>
      </View>
    </InfoCard>
  );
}
