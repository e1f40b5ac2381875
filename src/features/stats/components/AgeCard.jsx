import {useState} from "react";
import {useWindowDimensions} from "react-native";
import Touchable from "../../../shared/components/Touchable";
import Typography from "../../../shared/components/Typography";
import {formatNumber} from "../../../shared/i18n/format";
import {namesPhrase} from "../../../shared/i18n/namesPhrase";
import {nameOf} from "../../../shared/i18n/phrases";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {textBasis} from "../../../shared/styles/textBasis";
import {decadeRange, LISTS} from "../lib/listsBehind";
import AgeDetails from "./AgeDetails";
import Bars from "./Bars";
import DetailsToggle from "./DetailsToggle";
import Figure from "./Figure";
import Section from "./Section";

const ONE_DECIMAL = {minimumFractionDigits: 1, maximumFractionDigits: 1};
// The room that "20–29" needs on one line, and what the screen has beside the bars.
const RANGE_WIDTH = 37;
const MARGINS = 58;

export default function AgeCard({ages, people, today, openList}) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const {average, covered, byDecade, leftOut} = ages;
  const title = t("stats.averageAge");
  const known = average !== null;
  const crowded = byDecade.length * RANGE_WIDTH > useWindowDimensions().width - MARGINS;
  const bars = byDecade.map(({decade, count}) => ({
    count,
    label: crowded
      ? decadeRange(decade).replace("–", "–\n").replace("+", "\n+")
      : decadeRange(decade),
    spoken: `${LISTS.decade.title(decade)}: ${t("stats.people", {count})}`,
  }));
  const nameOfLeftOut = ({event, person}) => person?.name ?? nameOf(event, people);

  return (
    <Section
      title={title}
      action={known && <DetailsToggle title={title} open={open} onChange={setOpen} />}
    >
      {known ? (
        <>
          <Figure
            value={formatNumber(average, ONE_DECIMAL)}
            label={t("stats.covers", {count: covered})}
          />
          <Bars bars={bars} height={48} onPress={(at) => openList("decade", byDecade[at].decade)} />
          {open && <AgeDetails ages={ages} people={people} today={today} />}
        </>
      ) : (
        <Typography tone="secondary">{t("stats.noAges")}</Typography>
      )}
      {leftOut.length > 0 && (
        <Touchable
          onPress={() => openList("leftOut")}
          className="-mb-2 flex-row flex-wrap content-center items-center gap-x-3 border-t border-line py-1"
        >
          <Typography
            variant="detail"
            tone="secondary"
            style={textBasis(10)}
            className="shrink grow"
          >
            {t("stats.leftOut", {names: namesPhrase(leftOut, {limit: 1, nameOf: nameOfLeftOut})})}
          </Typography>
          <Typography variant="label" tone="accent">
            {t("stats.fillIn")}
          </Typography>
        </Touchable>
      )}
    </Section>
  );
}
