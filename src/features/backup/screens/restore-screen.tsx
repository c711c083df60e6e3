import { StackActions, usePreventRemove } from "@react-navigation/native";
import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import { useEffect, useState } from "react";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { EmptyState } from "../../../components/empty-state";
import { Notice } from "../../../components/notice";
import { ProgressBar } from "../../../components/progress-bar";
import { Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { TextField } from "../../../components/text-field";
import { showToast } from "../../../components/toast";
import { useAsyncAction } from "../../../components/use-async-action";
import { useExitAfterRender } from "../../../components/use-exit-after-render";
import { useServices } from "../../../core/services";
import { formatDateTime } from "../../../core/text/dates";
import { formatCount } from "../../../core/text/numbers";
import { loadSettings } from "../../settings/store/settings-store";
import { ContentsCard } from "../components/contents-card";
import { inspectArchive, type OpenBackup, openBackup } from "../domain/open-backup";
import { restoreBackup } from "../domain/restore-backup";

const SCREEN_TITLE = "Restore a backup";

// Leaving would delete the extracted files during a restore, or leave them behind after a check.
const showBusyToast = () => showToast("Wait until this has finished.");

interface PasswordStepProps {
  readonly archiveUri: string;
  onOpened(backup: OpenBackup): void;
}

function PasswordStep({ archiveUri, onOpened }: PasswordStepProps) {
  const { device } = useServices();
  const [password, setPassword] = useState("");
  const opening = useAsyncAction(async () =>
    onOpened(await openBackup(device, archiveUri, password)),
  );
  usePreventRemove(opening.isRunning, showBusyToast);
  const canSubmit = password.trim() !== "" && !opening.isRunning;
  const actionBar = (
    <Button
      label="Check backup"
      disabled={!canSubmit}
      loading={opening.isRunning}
      onPress={opening.run}
    />
  );
  return (
    <Screen title={SCREEN_TITLE} actionBar={actionBar}>
      <Text tone="muted">Enter the password that was chosen for this backup.</Text>
      <TextField
        label="Password"
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        value={password}
        error={opening.errorMessage}
        onChangeText={setPassword}
        onSubmitEditing={() => canSubmit && opening.run()}
      />
    </Screen>
  );
}

export function RestoreScreen() {
  const { isExiting, exitScreen } = useExitAfterRender();
  const services = useServices();
  const { device } = services;
  const [archiveUri, setArchiveUri] = useState<string>();
  const [backup, setBackup] = useState<OpenBackup>();
  const [progress, setProgress] = useState(0);

  useEffect(
    () => () => void (archiveUri && device.discardTemporaryFile(archiveUri)),
    [archiveUri, device],
  );
  useEffect(() => () => void (backup && device.cache.remove(backup.directory)), [backup, device]);

  const picking = useAsyncAction(async () => {
    const uri = await device.archiver.pickArchive();
    setArchiveUri(uri);
    if (uri) await inspectArchive(device, uri);
  }, "This file could not be opened.");

  const restoring = useAsyncAction(async (checkedBackup: OpenBackup) => {
    try {
      const sessionCount = await restoreBackup(services, checkedBackup, setProgress);
      await loadSettings(services.storage);
      showToast(`Restored: ${formatCount(sessionCount, "assessment")} added or updated.`);
      exitScreen(StackActions.pop());
    } finally {
      // A restore consumes the extracted files, so a retry starts from the archive.
      setArchiveUri(undefined);
      setBackup(undefined);
    }
  }, "The backup could not be restored, and nothing has changed. The device may be full.");
  usePreventRemove(restoring.isRunning && !isExiting, showBusyToast);

  if (backup) {
    const { createdAt, surveys, protocols } = backup.manifest;
    const actionBar = (
      <>
        {restoring.isRunning && <ProgressBar label="Restore" progress={progress} />}
        <Button
          label="Restore"
          loading={restoring.isRunning}
          onPress={() => restoring.run(backup)}
        />
      </>
    );
    return (
      <Screen title={SCREEN_TITLE} actionBar={actionBar}>
        <Section title={`Backup of ${formatDateTime(createdAt)}`}>
          <ContentsCard caseload={backup.caseload} />
          <Text tone="muted">
            It also holds {formatCount(surveys.length, "survey")} and{" "}
            {formatCount(protocols.length, "protocol")}.
          </Text>
        </Section>
        <Notice message="Restoring adds to what is on this device. Where both have the same record, the newer one is kept. Your original photos are never replaced." />
      </Screen>
    );
  }

  if (archiveUri && !picking.isRunning && !picking.errorMessage) {
    return <PasswordStep archiveUri={archiveUri} onOpened={setBackup} />;
  }

  return (
    <Screen
      title={SCREEN_TITLE}
      actionBar={
        <Button label="Choose backup file" loading={picking.isRunning} onPress={picking.run} />
      }
    >
      <Card>
        <EmptyState
          icon={ArchiveRestore}
          title="Choose an Aplomb backup"
          message="You will see what it holds before anything on this device changes."
        />
      </Card>
      <Notice kind="error" message={picking.errorMessage ?? restoring.errorMessage} />
    </Screen>
  );
}
