import { EaseIn, ListCard, ListRow, SectionLabel } from "../../components";
import { useIsOffline } from "../../hooks/useIsOffline";
import { AssistantBubble } from "./MessageBubbles";

const GREETING =
  "Hi, I'm your AI coach. I work from the resume, gaps and goals that you keep in Stepwell.";
const QUESTIONS = [
  "What should I learn first?",
  "Could I switch careers with the skills I have?",
  "Am I ready to apply for my target job?",
  "How do I talk about my gaps in an interview?",
];

export function StarterQuestions({ onAsk }) {
  const isOffline = useIsOffline();
  return (
    <EaseIn>
      <AssistantBubble text={GREETING} />
      <SectionLabel>Try asking</SectionLabel>
      <ListCard>
        {QUESTIONS.map((question) => (
          <ListRow
            key={question}
            title={question}
            disabled={isOffline}
            onPress={() => onAsk(question)}
          />
        ))}
      </ListCard>
    </EaseIn>
  );
}
