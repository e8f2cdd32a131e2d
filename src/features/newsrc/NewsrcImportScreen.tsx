import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import type { Server } from '../../database/servers';
import type { PlannedEntry } from '../../sync/newsrcEntries';
import { Button } from '../../ui/Button';
import { formatCount } from '../../ui/format';
import { navigateBack } from '../../ui/navigateBack';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { showToast } from '../../ui/Toast';
import { useSingleFlight } from '../../ui/useSingleFlight';
import { PendingScreen } from '../errors/PendingScreen';
import { useRunAction } from '../errors/useRunAction';
import { refreshSubscriptions } from '../refresh/refreshActions';
import { useGetServerQuery } from '../servers/serversApi';
import { importNewsrc, pickNewsrc, type PickedNewsrc } from './newsrcActions';
import { NewsrcPreview } from './NewsrcPreview';
import { NewsrcPrompt } from './NewsrcPrompt';

function ImportButton({ serverId, entries }: { serverId: string; entries: PlannedEntry[] }) {
  const navigation = useNavigation();
  const runAction = useRunAction();
  const [importEntries, isImporting] = useSingleFlight(async () => {
    const groupCount = await runAction(importNewsrc(serverId, entries));
    if (groupCount === undefined) return;
    showToast({ title: `Imported ${formatCount(groupCount, 'group')}` });
    if (navigation.isFocused()) navigateBack();
    await runAction(refreshSubscriptions({ serverId }));
  });
  return <Button label="Import" isBusy={isImporting} onPress={importEntries} />;
}

function NewsrcImport({ server }: { server: Server }) {
  const runAction = useRunAction();
  const [file, setFile] = useState<PickedNewsrc>();
  const [pickFile, isPicking] = useSingleFlight(async () => {
    const pickedFile = await runAction(pickNewsrc(server.id));
    if (pickedFile) setFile(pickedFile);
  });
  return (
    <Screen>
      <ScreenHeader variant="form" title="Import .newsrc" subtitle={server.name}>
        {file?.status === 'valid' && <ImportButton serverId={server.id} entries={file.entries} />}
      </ScreenHeader>
      {file?.status === 'valid' ? (
        <NewsrcPreview server={server} fileName={file.fileName} entries={file.entries}>
          <Button label="Change" variant="secondary" isBusy={isPicking} onPress={pickFile} />
        </NewsrcPreview>
      ) : (
        <NewsrcPrompt server={server} rejectedFile={file}>
          <Button label="Choose file" isBusy={isPicking} onPress={pickFile} />
        </NewsrcPrompt>
      )}
    </Screen>
  );
}

export function NewsrcImportScreen() {
  const { serverId } = useLocalSearchParams<{ serverId: string }>();
  const { data: server, error } = useGetServerQuery(serverId);
  return server ? <NewsrcImport server={server} /> : <PendingScreen error={error} />;
}
