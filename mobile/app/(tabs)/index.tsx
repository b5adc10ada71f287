import type { ReactElement } from 'react';

import { Composer } from '@/components/ask/composer';
import { Conversation } from '@/components/ask/conversation';
import { Welcome } from '@/components/ask/welcome';
import { Banner, StatusBanners } from '@/components/ui/banners';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useChat } from '@/contexts/chat-context';

export default function AskScreen(): ReactElement {
  const { queries, saveFailed } = useChat();
  return (
    <Screen>
      <TabHeader />
      <StatusBanners sample={queries.some(({ sample }) => sample)} />
      {saveFailed && (
        <Banner
          icon="alert-circle"
          tone="coral"
          title="Not saved"
          detail="This phone couldn’t store the chat"
        />
      )}
      {queries.length > 0 ? <Conversation queries={queries} /> : <Welcome />}
      <Composer />
    </Screen>
  );
}
