import { PRICING_LABELS } from "@stepwell/rules/coursePrices.js";
import { CardSectionList, ListRow, QueryView, Screen } from "../../components";
import { useProviders } from "../../hooks/useCourses";
import { joinFacts } from "../../utils/format";
import { formatOfferCount } from "./courseText";
import { ProviderTile } from "./ProviderTile";

const SECTION_TITLES = { platform: "Course providers", issuer: "Certifying bodies" };

export function ProvidersScreen({ navigation }) {
  const query = useProviders();

  function renderRow(provider) {
    const pricing = provider.type === "platform" && PRICING_LABELS[provider.pricing];
    return (
      <ListRow
        leading={<ProviderTile initials={provider.initials} color={provider.color} />}
        title={provider.name}
        subtitle={joinFacts([formatOfferCount(provider), pricing])}
        onPress={() => navigation.push("Provider", { providerId: provider.id })}
      />
    );
  }

  function buildSections(providers) {
    return Object.entries(SECTION_TITLES).map(([key, title]) => ({
      key,
      title,
      rows: providers.filter(({ type }) => type === key),
      renderRow,
    }));
  }

  return (
    <Screen title="Providers" scroll={false}>
      <QueryView padded query={query}>
        {({ items }) => (
          <CardSectionList sections={buildSections(items)} getRowKey={({ id }) => id} />
        )}
      </QueryView>
    </Screen>
  );
}
