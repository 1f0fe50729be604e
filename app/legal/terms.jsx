import LegalDocument from '../../components/legal/LegalDocument';
import { useServices } from '../../context/services';

export default function TermsScreen() {
  const { name, supportEmail } = useServices().operator;
  const paragraphsByHeading = {
    'The service': `Matchnight is provided free of charge by ${name}. It organises leagues; it isn’t connected with the makers of any game. We may change or stop it, and we can’t promise that it is always available.`,
    'Your account':
      'You must be at least 13, or older where your country requires it. Keep your password to yourself. You can delete your account in Settings at any time.',
    'Fair play':
      'Report results honestly. We don’t tolerate harassment, hate, threats, sexual content, spam or impersonation. We may remove such content and suspend whoever posted it.',
    'What you post':
      'Your messages and pictures remain yours. You allow us to store them and show them to the people they are meant for. Post only what you have the right to share.',
    Tournaments:
      'A tournament’s owner and admins set its house rules and decide its disputes. Any prize is a matter between them and the players.',
    'Reporting a problem': `You can report a message or a profile in the app, and block any player. For anything else, write to ${supportEmail}.`,
  };
  return <LegalDocument title="Terms of use" paragraphsByHeading={paragraphsByHeading} />;
}
