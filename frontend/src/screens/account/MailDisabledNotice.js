import { TipCard } from '../../components/ui';

export function MailDisabledNotice() {
  return (
    <TipCard
      icon="mail-unread"
      tone="gray"
      title="Accounts aren't available here yet"
      message="This server can't send e-mail, so everyone draws as a guest."
    />
  );
}
