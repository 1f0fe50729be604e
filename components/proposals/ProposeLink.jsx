import { router } from 'expo-router';
import { getFixturePath } from '../../constants/paths';
import { Button } from '../ui';

export default function ProposeLink({ fixture, label }) {
  return (
    <Button
      label={label}
      variant="link"
      onPress={() => router.push(getFixturePath(fixture.id, 'propose'))}
    />
  );
}
