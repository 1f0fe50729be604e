import { AppText, Screen, ScrollBody, Section } from '../ui';
import LegalLinks from './LegalLinks';

export default function LegalDocument({ title, paragraphsByHeading }) {
  return (
    <Screen title={title}>
      <ScrollBody>
        {Object.entries(paragraphsByHeading).map(([heading, paragraph]) => (
          <Section key={heading} title={heading}>
            <AppText selectable>{paragraph}</AppText>
          </Section>
        ))}
        <LegalLinks />
      </ScrollBody>
    </Screen>
  );
}
