import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useAsking } from '@/hooks/use-asking';
import type { Failure } from '@/lib/chat';

import { Notice } from './notice';

const WORDS: Record<Failure, { title: string; body: string }> = {
  not_understood: {
    title: 'Try rephrasing',
    body: 'Name a product, a category, a size or a deal, such as “cheapest ounce”.',
  },
  refused: { title: 'Try rephrasing or try later', body: 'The server couldn’t take this question.' },
  unreachable: { title: 'No answer came', body: 'Ask again when you’re back online.' },
  interrupted: { title: 'No answer came', body: 'The app closed while it was waiting.' },
};

export function FailedAnswer({
  text,
  failure,
  latest,
}: {
  text: string;
  failure: Failure;
  latest: boolean;
}): ReactElement {
  const { offline, send } = useAsking();
  if (failure === 'not_understood') return <Notice icon="help" {...WORDS[failure]} />;
  return (
    <Notice icon="alert-circle" tone="coral" {...WORDS[failure]}>
      {latest && (
        <Button
          label="Ask again"
          kind="secondary"
          icon="refresh"
          disabled={offline}
          onPress={() => send(text)}
        />
      )}
    </Notice>
  );
}
