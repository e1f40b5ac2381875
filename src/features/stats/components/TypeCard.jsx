import {useState} from "react";
import {View} from "react-native";
import Icon from "../../../shared/components/Icon";
import Row from "../../../shared/components/Row";
import TypeBadge from "../../../shared/components/TypeBadge";
import Typography from "../../../shared/components/Typography";
import {useTranslation} from "../../../shared/i18n/useTranslation";
import {EVENT_STYLES} from "../../../shared/styles/eventStyles";
import {textBasis} from "../../../shared/styles/textBasis";
import {useTheme} from "../../../shared/styles/theme";
import {sharePhrase} from "../lib/wording";
import DetailsToggle from "./DetailsToggle";
import Section from "./Section";
import TypeRing from "./TypeRing";

/** A ring with a legend in its order. The details have each type's count and list. */
export default function TypeCard({byType, openList}) {
  const {t} = useTranslation();
  const {hues} = useTheme();
  const [open, setOpen] = useState(false);
  const title = t("stats.byType");
  const total = byType.reduce((sum, {count}) => sum + count, 0);
  const spoken = byType.map(({type, share}) => `${t(`types.${type}`)}: ${sharePhrase(share)}`);

  return (
    <Section title={title} action={<DetailsToggle title={title} open={open} onChange={setOpen} />}>
      <View
        accessible
        role="img"
        aria-label={`${t("stats.events", {count: total})}. ${spoken.join("; ")}`}
        className="flex-row flex-wrap items-center justify-center gap-x-4 gap-y-3"
      >
        <TypeRing byType={byType} total={total} />
        {!open && (
          <View style={textBasis(10)} className="shrink grow">
            {byType.map(({type, share}) => (
              <View key={type} className="flex-row flex-wrap items-center justify-end gap-x-1.5">
                <Icon as={EVENT_STYLES[type].icon} color={hues[EVENT_STYLES[type].hue]} size={16} />
                <Typography
                  variant="detail"
                  tone="secondary"
                  style={textBasis(5.5)}
                  className="shrink grow"
                >
                  {t(`types.${type}`)}
                </Typography>
                <Typography variant="label">{sharePhrase(share)}</Typography>
              </View>
            ))}
          </View>
        )}
      </View>
      {open && (
        <View>
          {byType.map(({type, count, share}) => (
            <Row
              key={type}
              leading={<TypeBadge type={type} size={32} />}
              label={t(`types.${type}`)}
              detail={`${t("stats.events", {count})} · ${sharePhrase(share)}`}
              onPress={() => openList("type", type)}
            />
          ))}
        </View>
      )}
    </Section>
  );
}
