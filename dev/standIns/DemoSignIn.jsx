import { Avatar, Card, ListRow, Section } from '../../components/ui';
import { useServices } from '../../context/services';
import { signIn } from '../../firebase/auth';
import { useRequest } from '../../hooks/useRequest';
import { DEMO_LOGINS } from '../demo/logins';

export default function DemoSignIn() {
  const { client } = useServices();
  const request = useRequest((login) => signIn(client, login));
  return (
    <Section title="Demo logins">
      <Card isFlush>
        {DEMO_LOGINS.map((login) => (
          <ListRow
            key={login.email}
            leading={<Avatar player={login} />}
            title={login.gamerTag}
            subtitle={login.timeZone}
            onPress={() => request.run(login)}
          />
        ))}
      </Card>
    </Section>
  );
}
