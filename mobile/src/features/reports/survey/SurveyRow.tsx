import { router } from "expo-router";
import type { ReactElement } from "react";
import { ListGroup, ListRow } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useShownReport } from "../figures/report-context";
import { surveyStrings } from "./survey.strings";

/** Leads from a site report to its survey. */
export function SurveyRow(): ReactElement | null {
  const [{ report, appraisal }, strings] = [useShownReport(), useStrings(surveyStrings)];
  const { outlook } = appraisal.market;
  if (!outlook || report.radiusKm === null) return null;
  const hotels = report.survey?.rivals.length;
  return (
    <ListGroup>
      <ListRow
        testID="survey-row"
        icon="walk-outline"
        title={strings.title}
        subtitle={hotels ? strings.soFar(hotels, outlook.counts.hotelNights) : strings.invitation}
        onPress={() => router.push(ROUTES.survey(report.id))}
      />
    </ListGroup>
  );
}
