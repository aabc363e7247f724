import Clock from "lucide-react-native/icons/clock";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Ruler from "lucide-react-native/icons/ruler";
import Scale from "lucide-react-native/icons/scale";
import { View } from "react-native";
import { ListRow, Sheet, Text } from "../../components";

const EXPLANATIONS = [
  {
    icon: Ruler,
    title: "Each skill is compared with the job",
    subtitle:
      "Half the level it needs earns half the credit. Going past it earns no extra. 20 is studied, 40 basic, 60 working, 75 strong and 90 expert.",
  },
  {
    icon: Scale,
    title: "Important skills weigh more",
    subtitle: "A must-have counts three times, an expected skill twice and a nice-to-have once.",
  },
  {
    icon: Clock,
    title: "Hours are an estimate",
    subtitle: "We allow an hour and a half of study and practice for each point you're short.",
  },
  {
    icon: GraduationCap,
    title: "Some things stay out of it",
    subtitle:
      "Degrees, licenses and years are checked beside the chart. Personal qualities are only listed.",
  },
];

export function ScoreSheet({ readiness, onClose }) {
  return (
    <Sheet title={`What ${readiness}% means`} onClose={onClose}>
      <Text>
        It measures how well your skills fit this job as it is written. It is not your chance of
        being hired.
      </Text>
      <View>
        {EXPLANATIONS.map((explanation) => (
          <ListRow key={explanation.title} {...explanation} />
        ))}
      </View>
    </Sheet>
  );
}
