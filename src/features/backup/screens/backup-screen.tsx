import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { FlatList } from "react-native";
import * as z from "zod";
import { Button } from "../../../components/button";
import { ListCard } from "../../../components/card";
import { RecordFallback } from "../../../components/fallback-screens";
import { FormTextField } from "../../../components/form-text-field";
import { Column } from "../../../components/layout";
import { ListRow } from "../../../components/list-row";
import { Notice } from "../../../components/notice";
import { ProgressBar } from "../../../components/progress-bar";
import { CONTENT_STYLE, Screen } from "../../../components/screen";
import { Section } from "../../../components/section";
import { Text } from "../../../components/text";
import { showToast } from "../../../components/toast";
import { useAsyncAction } from "../../../components/use-async-action";
import { useServices } from "../../../core/services";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { getTimestamp } from "../../../core/text/dates";
import { SPACING } from "../../../theme/tokens";
import { flushAllSessions } from "../../sessions/store/session-store";
import { updateSettings } from "../../settings/store/settings-store";
import { ContentsCard } from "../components/contents-card";
import { QuarantineNotice } from "../components/quarantine-notice";
import { listOmissions, readCaseload } from "../domain/backup-contents";
import { MIN_PASSWORD_LENGTH, normalizePassword } from "../domain/backup-format";
import { createBackup } from "../domain/create-backup";

const passwordSchema = z.string().overwrite(normalizePassword);
const formSchema = z
  .object({
    password: passwordSchema.min(
      MIN_PASSWORD_LENGTH,
      `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
    ),
    confirmation: passwordSchema,
  })
  .refine(({ password, confirmation }) => password === confirmation, {
    path: ["confirmation"],
    message: "The two passwords differ.",
  });

export function BackupScreen() {
  const navigation = useNavigation();
  const services = useServices();
  const { status, data: caseload } = useStoredData(readCaseload);
  const omissions = useMemo(() => listOmissions(caseload ?? []), [caseload]);
  const [progress, setProgress] = useState(0);
  const { control, handleSubmit } = useForm({
    defaultValues: { password: "", confirmation: "" },
    resolver: zodResolver(formSchema),
  });

  const backup = useAsyncAction(async ({ password }: z.output<typeof formSchema>) => {
    setProgress(0);
    await flushAllSessions();
    const file = await createBackup(services, password, setProgress);
    if (!(await services.device.sharing.saveFiles([file]))) return;
    if (navigation.isFocused()) navigation.goBack();
    showToast("Backup created. Keep it away from this device.");
    await updateSettings({ lastBackupAt: getTimestamp() });
  });

  if (!caseload) return <RecordFallback isLoading={status === "loading"} recordName="data" />;

  const actionBar = (
    <>
      <Notice kind="error" message={backup.errorMessage} />
      {backup.isRunning && <ProgressBar label="Backup" progress={progress} />}
      <Button label="Create backup" loading={backup.isRunning} onPress={handleSubmit(backup.run)} />
    </>
  );
  const listHeader = (
    <Column gap="xl">
      <QuarantineNotice />
      <Section title="In the backup">
        <ContentsCard caseload={caseload} />
        <Text tone="muted">Your surveys, protocols and report branding are included too.</Text>
      </Section>
      <Section title="Protect it">
        <Text tone="muted">
          A backup holds health data, so it is encrypted. Nobody can open it without this password,
          and it cannot be reset.
        </Text>
        <FormTextField
          control={control}
          name="password"
          label="Password"
          secureTextEntry
          autoCapitalize="none"
        />
        <FormTextField
          control={control}
          name="confirmation"
          label="Repeat password"
          secureTextEntry
          autoCapitalize="none"
        />
      </Section>
      {omissions.length > 0 && (
        <Section title="Left out">
          <Text tone="muted">
            Anything unmasked stays on this device. Finished measures are backed up.
          </Text>
        </Section>
      )}
    </Column>
  );
  return (
    <Screen title="Back up" actionBar={actionBar} scrollable={false}>
      <FlatList
        data={omissions}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[CONTENT_STYLE, { gap: SPACING.sm }]}
        ListHeaderComponent={listHeader}
        renderItem={({ item: { title, reason, sessionId } }) => (
          <ListCard>
            <ListRow
              title={title}
              subtitle={reason}
              onPress={() => navigation.navigate("Results", { sessionId })}
            />
          </ListCard>
        )}
      />
    </Screen>
  );
}
