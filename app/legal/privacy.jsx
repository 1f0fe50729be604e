import LegalDocument from '../../components/legal/LegalDocument';
import { useServices } from '../../context/services';

export default function PrivacyScreen() {
  const { name, supportEmail } = useServices().operator;
  const paragraphsByHeading = {
    'What we keep': `${name} keeps your email, profile, time zone, availability, matches, screenshots, messages, follows, blocks and your phone’s notification address. We use them only to run Matchnight. There are no adverts and no tracking.`,
    'Who sees it':
      'Signed-in users can see your profile, time zone, follows, tournaments, match times, results and screenshots. Anyone given a picture’s link can open it. Your email and your weekly availability stay private; opponents see only a few suggested times. A chat is visible to its members, and a reported message to whoever reviews it.',
    'Who processes it':
      'Your data is stored with Google Firebase. Notifications travel through Google on Android and Apple on iPhone.',
    'Deleting it':
      'Deleting your account removes your profile, gamer tag, avatar, availability, follows and notification addresses. Your results, screenshots and sent messages stay for the other players, under “Deleted player”. You can remove any of your screenshots and messages first.',
    'Your rights': `To get a copy of your data, correct it or object to its use, write to ${supportEmail}.`,
  };
  return <LegalDocument title="Privacy policy" paragraphsByHeading={paragraphsByHeading} />;
}
