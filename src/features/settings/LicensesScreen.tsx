import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowCardItem } from '../../ui/Card';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { GUTTER } from '../../ui/tokens';
import { listLicensedWorks, type LicensedWork } from './listLicensedWorks';

export function LicensesScreen() {
  const [works] = useState(listLicensedWorks);
  const [openWork, setOpenWork] = useState<LicensedWork>();
  return (
    <Screen>
      <ScreenHeader title="Licences" />
      <List
        data={works}
        ListHeaderComponent={
          <Text variant="secondary" color="muted" style={styles.introduction}>
            Bobbin’s colours follow Gryt’s theme, and its typeface is Atkinson Hyperlegible. It is
            built with the open-source work below.
          </Text>
        }
        renderItem={({ item: work, index }) => (
          <RowCardItem index={index} rowCount={works.length}>
            <ListRow title={work.name} subtitle={work.license} onPress={() => setOpenWork(work)} />
          </RowCardItem>
        )}
      />
      {openWork && (
        <Sheet
          title={openWork.name}
          subtitle={openWork.license}
          onClose={() => setOpenWork(undefined)}
        >
          {/* A keyboard can scroll the sheet only when something in it takes the focus. */}
          <View tabIndex={0} style={styles.licenseText}>
            <Text variant="secondary">{openWork.text}</Text>
          </View>
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingHorizontal: 4, paddingBottom: 12 },
  licenseText: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
