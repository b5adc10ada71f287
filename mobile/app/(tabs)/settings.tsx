import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ClearChatDialog } from '@/components/settings/clear-chat-dialog';
import { SettingsRow } from '@/components/settings/settings-row';
import { TabHeader } from '@/components/ui/header';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { useChat } from '@/contexts/chat-context';
import { useSettings } from '@/contexts/settings-context';

export default function Settings(): ReactElement {
  const { settings, placeName } = useSettings();
  const saved = useChat().queries.length;
  const [confirming, setConfirming] = useState(false);
  const place = [placeName, settings.zip].filter(Boolean).join(' ');

  return (
    <Screen>
      <TabHeader />
      <ScreenScroll>
        <SettingsRow
          icon="location"
          tone="violet"
          title="Location and radius"
          detail={placeName ? `${place} · ${settings.radiusMi} mi` : 'Not set yet'}
          onPress={() => router.push('/location')}
        />
        <SettingsRow
          icon="trash"
          tone="coral"
          title="Clear chat history"
          detail={`${saved || 'No'} saved ${saved === 1 ? 'question' : 'questions'}`}
          disabled={saved === 0}
          onPress={() => setConfirming(true)}
        />
        <SettingsRow
          icon="information-circle"
          tone="cyan"
          title="About"
          detail="Tax, privacy and credits"
          onPress={() => router.push('/about')}
        />
      </ScreenScroll>
      {confirming && <ClearChatDialog onClose={() => setConfirming(false)} />}
    </Screen>
  );
}
