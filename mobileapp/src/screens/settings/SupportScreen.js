import { supportTicketSchema } from "@stepwell/rules/schemas/support.js";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Zap from "lucide-react-native/icons/zap";
import { Banner, Button, ControlledField, EmptyState, Screen } from "../../components";
import { useUpgrade } from "../../context/UpgradeContext";
import { useCreateSupportTicket } from "../../hooks/useAccount";
import { useMe } from "../../hooks/useMe";
import { useZodForm } from "../../hooks/useZodForm";

const TITLE = "Contact support";

export function SupportScreen({ navigation }) {
  const { data: me } = useMe();
  const { isPremium } = useUpgrade();
  const form = useZodForm(supportTicketSchema, {
    defaultValues: { body: "" },
    draftKey: "support",
  });
  const ticketCreation = useCreateSupportTicket();
  const replyNotice = `We'll reply to ${me?.email ?? "you"}.`;

  const submitForm = form.handleSubmit((ticket) =>
    ticketCreation.mutate(ticket, { onSuccess: form.clearDraft }),
  );

  if (ticketCreation.isSuccess) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={ticketCreation.data.priority ? "Sent with priority" : "Message sent"}
          message={replyNotice}
          action={{ label: "Done", variant: "tonal", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      requiresNetwork
      label="Send message"
      loading={ticketCreation.isPending}
      onPress={submitForm}
    />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {isPremium && <Banner icon={Zap} message="With Premium, your message is answered first." />}
      <ControlledField
        multiline
        control={form.control}
        name="body"
        label="Your message"
        placeholder="What happened, and what did you expect?"
        hint={replyNotice}
      />
    </Screen>
  );
}
