import { useNavigation } from "@react-navigation/native";
import Columns2 from "lucide-react-native/icons/columns-2";
import Tag from "lucide-react-native/icons/tag";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { Divider } from "react-native-paper";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Chip } from "../../../components/chips";
import { Row } from "../../../components/layout";
import { Notice } from "../../../components/notice";
import { FlagPill } from "../../../components/pill";
import { Text } from "../../../components/text";
import { useLayoutSize } from "../../../components/use-layout-size";
import { formatCount } from "../../../core/text/numbers";
import { useSessionFlow } from "../../sessions/hooks/use-session-flow";
import { describeChart } from "../domain/chart-text";
import { listSeries, listSessions, listTags, type MeasureHistory } from "../domain/history";
import { suggestSessionIds } from "../domain/session-pair";
import { CHART_HEIGHT, ProgressChart } from "./progress-chart";
import { SelectField } from "./select-field";
import { SeriesLegend } from "./series-legend";
import { SessionStepper } from "./session-stepper";

/** Two tags on two sides already make four lines. */
const MAX_SELECTED_TAGS = 2;

function describeHistory({ latest, worst, sessionCount }: MeasureHistory) {
  return {
    title: latest.measure.name,
    subtitle: formatCount(sessionCount, "assessment"),
    trailing: <FlagPill flag={worst.flag} estimated={worst.estimated} />,
  };
}

function toggleTag(tags: readonly string[], tag: string): string[] {
  if (tags.includes(tag)) return tags.filter((other) => other !== tag);
  return [...tags, tag].slice(-MAX_SELECTED_TAGS);
}

interface ProgressPanelProps {
  readonly subjectId: string;
  readonly histories: readonly MeasureHistory[];
  readonly defaultHistory: MeasureHistory;
  readonly canCompare: boolean;
}

export function ProgressPanel(props: ProgressPanelProps) {
  const { subjectId, histories, defaultHistory, canCompare } = props;
  const navigation = useNavigation();
  const { openSession } = useSessionFlow();
  const [chartSize, handleChartLayout] = useLayoutSize();
  const [measureKey, setMeasureKey] = useState<string>();
  const [requestedTags, setRequestedTags] = useState<readonly string[]>([]);
  const [sessionId, setSessionId] = useState<string>();

  const history =
    histories.find(({ latest }) => latest.measure.key === measureKey) ?? defaultHistory;
  const { measure } = history.latest;
  const { tags, selectedTags, seriesList, sessions } = useMemo(() => {
    const tags = listTags(history);
    const selectedTags = requestedTags.filter((tag) => tags.includes(tag));
    const seriesList = listSeries(history, selectedTags);
    const sessions = listSessions(seriesList.flatMap(({ measurements }) => measurements));
    return { tags, selectedTags, seriesList, sessions };
  }, [history, requestedTags]);
  const selectedSession =
    sessions.find(({ id }) => id === sessionId) ?? sessions.at(-1) ?? history.latest.session;
  const sessionHandlers = { onSelectSession: setSessionId, onOpenSession: openSession };

  function openComparison() {
    navigation.navigate("Comparison", { subjectId, ...suggestSessionIds(history, selectedTags) });
  }

  return (
    <Card>
      <SelectField
        label="Measure"
        options={histories}
        value={history}
        describeOption={describeHistory}
        onChange={({ latest }) => setMeasureKey(latest.measure.key)}
      />
      {tags.length > 0 && history.sessionCount > 1 && (
        <Row role="group" aria-label="Filter by tag" gap="sm" wrap>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              icon={Tag}
              checked={selectedTags.includes(tag)}
              onPress={() => setRequestedTags(toggleTag(selectedTags, tag))}
            />
          ))}
        </Row>
      )}
      <View onLayout={handleChartLayout} style={{ height: CHART_HEIGHT }}>
        {chartSize && (
          <ProgressChart
            measure={measure}
            seriesList={seriesList}
            width={chartSize.width}
            selectedDate={selectedSession.date}
            {...sessionHandlers}
          />
        )}
      </View>
      <SessionStepper
        seriesList={seriesList}
        sessions={sessions}
        selectedSession={selectedSession}
        {...sessionHandlers}
      />
      <Divider />
      <SeriesLegend seriesList={seriesList} />
      <Text variant="caption" tone="muted">
        {describeChart(measure, seriesList)}
      </Text>
      {history.sessionCount === 1 && (
        <Notice message="This is the baseline. Repeat the test to see what changes." />
      )}
      {canCompare && (
        <Button
          compact
          variant="secondary"
          icon={Columns2}
          label="Before and after"
          onPress={openComparison}
        />
      )}
    </Card>
  );
}
