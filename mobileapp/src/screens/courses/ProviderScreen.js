import { formatProviderPrice, PRICING_LABELS } from "@stepwell/rules/coursePrices.js";
import { formatMonth } from "@stepwell/rules/months.js";
import ExternalLink from "lucide-react-native/icons/external-link";
import { Card, IconButton, ListRow, QueryView, Screen, SectionLabel, Text } from "../../components";
import { useCourseSearch, useProvider } from "../../hooks/useCourses";
import { openLink } from "../../services/links";
import { joinFacts } from "../../utils/format";
import { PagedCourseList } from "./CourseList";
import { formatOfferCount } from "./courseText";
import { ProviderTile } from "./ProviderTile";

const ISSUER_SUMMARY =
  "Fees vary, and a credential may require training or experience first. Check the requirements before you book.";

export function ProviderScreen({ route }) {
  const { providerId } = route.params;
  const providerQuery = useProvider(providerId);
  const coursesQuery = useCourseSearch({ provider: providerId, ignorePreferences: true });
  const provider = providerQuery.data;
  const websiteButton = provider && (
    <IconButton
      icon={ExternalLink}
      label={`Open the ${provider.name} website`}
      onPress={() => openLink(provider.url)}
    />
  );
  return (
    <Screen title={provider?.name ?? "Provider"} action={websiteButton} scroll={false}>
      <QueryView padded query={providerQuery}>
        {() => (
          <PagedCourseList
            query={coursesQuery}
            renderHeader={() => <ProviderSummary provider={provider} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

function ProviderSummary({ provider }) {
  const { freeCount, priceAsOf } = provider;
  const price = formatProviderPrice(provider);
  const summary = provider.summary ?? (provider.type === "issuer" ? ISSUER_SUMMARY : null);
  return (
    <>
      <Card>
        <ListRow
          leading={<ProviderTile initials={provider.initials} color={provider.color} size={52} />}
          title={PRICING_LABELS[provider.pricing]}
          subtitle={joinFacts([price && `Typically ${price}`, priceAsOf && formatMonth(priceAsOf)])}
        />
        {summary && <Text color="muted">{summary}</Text>}
      </Card>
      <SectionLabel>
        {joinFacts([
          formatOfferCount(provider),
          freeCount && `${freeCount.toLocaleString("en-US")} free`,
        ])}
      </SectionLabel>
    </>
  );
}
