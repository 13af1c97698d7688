import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card/Card';
import { PassageCard } from '../PassageCard/PassageCard';
import { ScoreGauge } from '../ScoreGauge/ScoreGauge';
import { useIsOutdated, usePairing } from '@/state/readings/hooks';
import type { Pairing } from '@/types/reading';
import type { Target } from '@/types/target';

import { Missing } from '../../Missing';
import type { RouteProps } from '../../routes';
import { GenerateCard } from '../text/GenerateCard';
import { Labels } from '../text/Labels';
import { TextPage } from '../text/TextPage';
import { pairingName } from '../wording';

const PARTS = ['strengths', 'challenges', 'advice'] as const;

export function PairingResultScreen({ route }: RouteProps<'PairingResult'>): ReactElement {
  const pairing = usePairing(route.params.pairingId);

  return pairing ? (
    <PairingResult key={pairing.id} pairing={pairing} />
  ) : (
    <Missing record={pairing} />
  );
}

function PairingResult({ pairing }: { pairing: Pairing }): ReactElement {
  const { t } = useTranslation();
  const { id, type, profileSnapshot, result, createdAt } = pairing;
  const isOutdated = useIsOutdated(pairing);
  const target: Target = { kind: 'pairing', id };

  return (
    <TextPage
      title={t('pairing.result')}
      subtitle={pairingName(t, profileSnapshot, type)}
      target={target}
      isWritten={result !== null}
    >
      <Labels target={target} written={result && { writer: result.writer, createdAt }} />
      {!result && (
        <GenerateCard target={target} intro={t('pairing.intro')} action={t('pairing.analyse')} />
      )}
      {isOutdated && (
        <GenerateCard
          target={target}
          intro={t('pairing.outdatedIntro')}
          action={t('pairing.again')}
        />
      )}
      {result && (
        <>
          <Card title={t('pairing.score')}>
            <ScoreGauge
              score={result.score}
              label={t('pairing.scoreOutOf', { score: result.score })}
            />
          </Card>
          {PARTS.map((part) => (
            <PassageCard key={part} title={t(`pairing.parts.${part}`)} passage={result[part]} />
          ))}
        </>
      )}
    </TextPage>
  );
}
