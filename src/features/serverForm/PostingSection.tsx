import { Card } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { Section } from '../../ui/Section';
import { ServerField } from './ServerField';

export function PostingSection() {
  return (
    <Section label="Posting">
      <Card>
        <FieldGroup>
          <ServerField
            name="posterName"
            nextName="posterEmail"
            label="Your name"
            autoCapitalize="words"
            autoComplete="name"
          />
          <ServerField
            name="posterEmail"
            nextName="signature"
            label="Your address"
            placeholder="you@example.org"
            hint="Anyone can see it on your posts. To keep yours private, use one that ends in .invalid."
            inputMode="email"
            autoComplete="email"
          />
          <ServerField
            name="signature"
            label="Signature"
            hint="Optional. It ends each of your posts; four lines is the custom."
            autoCapitalize="sentences"
            returnKeyType="default"
            multiline
          />
        </FieldGroup>
      </Card>
    </Section>
  );
}
