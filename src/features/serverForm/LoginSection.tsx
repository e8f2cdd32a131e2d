import { EyeIcon } from 'phosphor-react-native/src/icons/Eye';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Card } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { IconButton } from '../../ui/IconButton';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { ServerField } from './ServerField';
import type { ServerFormValues } from './serverFormSchema';

export function LoginSection({ hasStoredPassword }: { hasStoredPassword: boolean }) {
  const { field: requiresLogin } = useController<ServerFormValues, 'requiresLogin'>({
    name: 'requiresLogin',
  });
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  return (
    <Section label="Login">
      <Card>
        <SwitchRow
          title="Requires login"
          isOn={requiresLogin.value}
          onChange={requiresLogin.onChange}
        />
        {requiresLogin.value && (
          <FieldGroup adjoiningEdge="top">
            <ServerField
              name="username"
              nextName="password"
              label="Username"
              autoComplete="username"
            />
            <ServerField
              name="password"
              label="Password"
              placeholder={hasStoredPassword ? 'Unchanged' : undefined}
              autoComplete="current-password"
              secureTextEntry={!isPasswordVisible}
              trailing={
                <IconButton
                  label={isPasswordVisible ? 'Hide characters' : 'Show characters'}
                  icon={isPasswordVisible ? EyeSlashIcon : EyeIcon}
                  variant="plain"
                  color="muted"
                  onPress={() => setIsPasswordVisible(!isPasswordVisible)}
                />
              }
            />
          </FieldGroup>
        )}
      </Card>
    </Section>
  );
}
