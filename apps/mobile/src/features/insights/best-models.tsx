import { getDeviceName, type ModelPerformance, type QueryOutput } from '@phone-shop/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n';
import {
  Card,
  DeviceIllustration,
  ListRow,
  RowGroup,
  Section,
  SegmentedControl,
  Text,
} from '../../ui';

type Rankings = QueryOutput<'insights.getBestModels'>;
type RankingName = keyof Rankings;

const RANKING_NAMES: RankingName[] = ['byProfit', 'byDaysToSell'];

function ModelRow({
  model,
  isByProfit,
}: {
  model: ModelPerformance;
  isByProfit: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCount, formatSignedMoney } = useFormat();
  const { marginKurus, averageDayCount, saleCount } = model;
  const margin = marginKurus === 0 ? null : formatSignedMoney(marginKurus);
  const duration =
    averageDayCount === 0 ? t('insights.sameDay') : t('common.days', { count: averageDayCount });
  return (
    <ListRow
      accessible
      leading={<DeviceIllustration type={model.type} colour={model.colour} />}
      title={model.modelText}
      subtitle={joinDetails(
        model.brand,
        t('insights.soldCount', { quantity: formatCount(saleCount) }),
      )}
      value={isByProfit ? margin : duration}
      valueColor={isByProfit ? 'success' : 'text'}
      caption={isByProfit ? duration : margin}
    />
  );
}

export function BestModels({ rankings }: { rankings: Rankings }): ReactNode {
  const { t } = useTranslation();
  const [rankingName, setRankingName] = useState<RankingName>('byProfit');
  const models = rankings[rankingName];
  return (
    <Section title={t('insights.bestModels')}>
      <SegmentedControl
        label={t('insights.bestModels')}
        options={RANKING_NAMES.map((value) => ({ value, label: t(`insights.rankings.${value}`) }))}
        value={rankingName}
        onChange={setRankingName}
      />
      {models.length === 0 ? (
        <Card>
          <Text color="textMuted">{t('insights.noProfitableModel')}</Text>
        </Card>
      ) : (
        <RowGroup>
          {models.map((model) => (
            <ModelRow
              key={getDeviceName(model)}
              model={model}
              isByProfit={rankingName === 'byProfit'}
            />
          ))}
        </RowGroup>
      )}
      <Text variant="caption" color="textMuted">
        {t(`insights.rankingNotes.${rankingName}`)}
      </Text>
    </Section>
  );
}
