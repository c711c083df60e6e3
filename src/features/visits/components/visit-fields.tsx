import moment from "moment";
import { useCallback, useState } from "react";
import { Chip, ChipGroup } from "../../../components/chips";
import { DateField } from "../../../components/date-field";
import { Column, Row } from "../../../components/layout";
import { Text } from "../../../components/text";
import { TextField } from "../../../components/text-field";
import type { Session, Visit } from "../../../core/model/session";
import type { Storage } from "../../../core/storage/storage";
import { useStoredData } from "../../../core/storage/use-stored-data";
import { collapseWhitespace } from "../../../core/text/strings";
import { SPACING } from "../../../theme/tokens";
import { updateSession } from "../../sessions/store/session-store";
import { formatTags, listDistinctTexts, moveToDay, parseTags } from "../domain/visit-edits";

const MAX_SUGGESTION_COUNT = 8;
const DEFAULT_TAGS = ["brace on", "brace off"];
const PAIN_OPTIONS = Array.from({ length: 11 }, (_, value) => ({ value, label: String(value) }));

interface SuggestionsProps {
  readonly label: string;
  readonly suggestions: readonly string[];
  readonly selected: readonly string[];
  onToggle(suggestion: string): void;
}

function Suggestions({ label, suggestions, selected, onToggle }: SuggestionsProps) {
  if (suggestions.length === 0) return null;
  return (
    <Row role="group" aria-label={label} gap="sm" wrap>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          checked={selected.includes(suggestion)}
          onPress={() => onToggle(suggestion)}
        />
      ))}
    </Row>
  );
}

/** The subject's other visits, from newest to oldest. */
function useOtherVisits({ id, subjectId }: Session): Visit[] {
  const { data: timeline = [] } = useStoredData(
    useCallback((storage: Storage) => storage.sessions.listSummaries(subjectId), [subjectId]),
  );
  return timeline.filter((summary) => summary.id !== id).map((summary) => summary.visit);
}

/** Saves every change at once. The text fields keep the raw input; the session gets it cleaned. */
export function VisitFields({ session }: { readonly session: Session }) {
  const { examiner, painScore, painArea, tags } = session.visit;
  const [texts, setTexts] = useState({ examiner, painArea, tags: formatTags(tags) });
  const otherVisits = useOtherVisits(session);
  const knownTags = listDistinctTexts([
    ...otherVisits.flatMap((visit) => visit.tags),
    ...DEFAULT_TAGS,
  ]);

  function updateVisit(changes: Partial<Visit>) {
    updateSession(session.id, (draft) => Object.assign(draft.visit, changes));
  }

  function setText(field: keyof typeof texts, text: string) {
    setTexts({ ...texts, [field]: text });
    updateVisit({
      [field]: field === "tags" ? parseTags(text, knownTags) : collapseWhitespace(text),
    });
  }

  function toggleTag(tag: string) {
    const newTags = tags.includes(tag) ? tags.filter((other) => other !== tag) : [...tags, tag];
    setText("tags", formatTags(newTags));
  }

  function setDay(day: string) {
    updateSession(session.id, (draft) => {
      draft.date = moveToDay(draft.date, day);
    });
  }

  return (
    <Column gap="md" style={{ padding: SPACING.lg }}>
      <DateField
        label="Date of visit"
        value={moment(session.date).format(moment.HTML5_FMT.DATE)}
        onChange={setDay}
      />
      <TextField
        label="Examiner"
        autoCapitalize="words"
        value={texts.examiner}
        onChangeText={(text) => setText("examiner", text)}
      />
      <Suggestions
        label="Earlier examiners"
        suggestions={listDistinctTexts(otherVisits.map((visit) => visit.examiner))}
        selected={[examiner]}
        onToggle={(name) => setText("examiner", name === examiner ? "" : name)}
      />
      <Column gap="xs">
        <Text variant="label">Pain, from 0 (none) to 10 (worst)</Text>
        <ChipGroup
          label="Pain score"
          options={PAIN_OPTIONS}
          value={painScore}
          onChange={(score) => updateVisit({ painScore: score === painScore ? undefined : score })}
        />
      </Column>
      <TextField
        label="Pain area"
        placeholder="Such as low back"
        autoCapitalize="none"
        value={texts.painArea}
        onChangeText={(text) => setText("painArea", text)}
      />
      <TextField
        label="Tags"
        placeholder="Separate tags with commas"
        autoCapitalize="none"
        value={texts.tags}
        onChangeText={(text) => setText("tags", text)}
      />
      <Suggestions
        label="Suggested tags"
        suggestions={knownTags}
        selected={tags}
        onToggle={toggleTag}
      />
    </Column>
  );
}
