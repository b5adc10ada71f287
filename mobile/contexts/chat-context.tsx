import { toIso, type Area } from '@eighth-mile/core';
import { randomUUID } from 'expo-crypto';
import { createContext, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useProvided } from '@/hooks/use-provided';
import { answered, failed, failureOf, MAX_QUERIES, pendingQuery, type Query } from '@/lib/chat';
import { save } from '@/services/device-store';

import { useApi } from './api-context';

interface ChatState {
  /** Oldest first. */
  queries: Query[];
  saveFailed: boolean;
  ask(text: string, area: Area): Promise<void>;
  /** Rejects, and clears nothing, if the phone can't save. */
  clearChat(): Promise<void>;
}

const ChatContext = createContext<ChatState | null>(null);

export function ChatProvider({ saved, children }: { saved: Query[]; children: ReactNode }): ReactElement {
  const api = useApi();
  const [queries, setQueries] = useState(saved);
  const [saveFailed, setSaveFailed] = useState(false);

  useEffect(() => {
    // Writing back what was just read would wipe a chat that only failed to load this once.
    if (queries === saved) return;
    save('chat', queries).then(
      () => setSaveFailed(false),
      () => setSaveFailed(true),
    );
  }, [queries, saved]);

  const state = useMemo<ChatState>(
    () => ({
      queries,
      saveFailed,
      async ask(text, area) {
        const query = pendingQuery({
          id: randomUUID(),
          text,
          createdAt: toIso(Date.now()),
          radiusMi: area.radiusMi,
        });
        setQueries((earlier) => [...earlier, query].slice(-MAX_QUERIES));
        const settled = await api.ask({ text, ...area }).then(
          (reply) => answered(query, reply),
          (error) => failed(query, failureOf(error)),
        );
        setQueries((all) => all.map((other) => (other.id === query.id ? settled : other)));
      },
      async clearChat() {
        await save('chat', []);
        setQueries([]);
      },
    }),
    [api, queries, saveFailed],
  );
  return <ChatContext value={state}>{children}</ChatContext>;
}

export function useChat(): ChatState {
  return useProvided(ChatContext);
}
