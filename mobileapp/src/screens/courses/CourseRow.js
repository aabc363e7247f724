import { formatCoursePrice } from "@stepwell/rules/coursePrices.js";
import { ListRow } from "../../components";
import { joinFacts } from "../../utils/format";
import { formatUnbrokenHours } from "./courseText";
import { ProviderTile } from "./ProviderTile";

/** A course as a ListRow, which takes the other props. */
export function CourseRow({ course, ...rowProps }) {
  return (
    <ListRow
      leading={<ProviderTile initials={course.providerInitials} color={course.providerColor} />}
      title={course.title}
      subtitle={joinFacts([
        course.provider,
        formatUnbrokenHours(course),
        formatCoursePrice(course),
      ])}
      {...rowProps}
    />
  );
}
