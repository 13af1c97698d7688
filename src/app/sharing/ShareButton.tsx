import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/IconButton/IconButton';
import { useTranslation } from '@/components/translation';

import { type Shareable, ShareSheet } from './ShareSheet';

export type { ShareContent } from './ShareSheet';

export function ShareButton(shareable: Shareable): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon="share-outline" label={t('sharing.share')} onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet {...shareable} onClose={() => setIsOpen(false)} />}
    </>
  );
}
