import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChatView } from '@/components/chat/chat-view';
import { TopBar } from '@/components/navigation/top-bar';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { useChatClient } from '@/context/live-connection';

export default function ChatScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useChatClient();

  if (client) return <ChatView key={id} client={client} orderId={id.toLowerCase()} />;
  return (
    <ScrollScreen header={<TopBar title="Chat" />}>
      <SignedOutView
        icon="chatbubbles"
        title="Sign in to see this chat"
        message="Your messages about an application are kept with your account."
      />
    </ScrollScreen>
  );
}
