import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { FieldGroup } from '../../ui/FieldGroup';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { useTheme } from '../../ui/theme';
import { PLAIN_PORT, TLS_PORT } from './parseHostInput';
import { ServerField } from './ServerField';
import type { ServerFormValues } from './serverFormSchema';

function getDefaultPort(useTls: boolean): string {
  return String(useTls ? TLS_PORT : PLAIN_PORT);
}

export function ConnectionSection() {
  const { control, getValues, setValue } = useFormContext<ServerFormValues>();
  const { isSubmitted } = useFormState({ control });
  const { isLargeText } = useTheme();
  const isTlsEnabled = useWatch({ control, name: 'useTls' });
  const [isPortEdited, setIsPortEdited] = useState(
    getValues('port') !== getDefaultPort(isTlsEnabled),
  );

  function changePort(port: string) {
    setIsPortEdited(true);
    setValue('port', port, { shouldDirty: true, shouldValidate: isSubmitted });
  }

  function changeTls(isEnabled: boolean) {
    setValue('useTls', isEnabled, { shouldDirty: true });
    if (!isPortEdited) setValue('port', getDefaultPort(isEnabled), { shouldDirty: true });
  }

  return (
    <Section label="Connection">
      <Card>
        <FieldGroup adjoiningEdge="bottom">
          <ServerField
            name="name"
            nextName="host"
            label="Name"
            placeholder="My news server"
            autoCapitalize="words"
          />
          <View style={isLargeText ? styles.stackedAddress : styles.address}>
            <View style={!isLargeText && styles.host}>
              <ServerField
                name="host"
                nextName="port"
                label="Host"
                placeholder="news.example.org"
                inputMode="url"
              />
            </View>
            <View style={!isLargeText && styles.port}>
              <ServerField name="port" label="Port" inputMode="numeric" onChangeText={changePort} />
            </View>
          </View>
        </FieldGroup>
        <SwitchRow
          title="Use TLS"
          subtitle="Encrypts your password and messages"
          isOn={isTlsEnabled}
          onChange={changeTls}
        />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  address: { flexDirection: 'row', gap: 12 },
  stackedAddress: { gap: 12 },
  host: { flex: 1 },
  port: { width: 84 },
});
