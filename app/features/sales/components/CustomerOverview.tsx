import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Customer, CustomerPosition, Opportunity, Visit } from '../../../api/schema';
import {
  Avatar,
  Button,
  Card,
  DetailRow,
  ListCard,
  Notice,
  QueryState,
  SectionHeader,
  Text,
} from '../../../components';
import { MapPreview } from '../../../components/map/MapPreview';
import type { PagedQuery } from '../../../hooks';
import { abridgeNames } from '../../../utils/abridgeNames';
import { getBounds } from '../../../utils/geo';
import { ArchivedNotice } from './ArchivedNotice';
import { ContactRow } from './ContactRow';
import { OpportunityRow } from './OpportunityRow';
import { VisitNotePrompt } from './VisitNotePrompt';

const MAX_SHARED_NAME_COUNT = 1;

function CustomerMap({ position }: { position: CustomerPosition }) {
  return (
    <MapPreview
      accessibilityLabel="Map of the customer"
      bounds={getBounds([position], position.radius_m)}
      circles={[{ id: 'geofence', center: position, radiusM: position.radius_m }]}
      markers={[{ id: 'pin', kind: 'pin', position, accessibilityLabel: 'Customer pin' }]}
    />
  );
}

function CustomerOpportunities({ query }: { query: PagedQuery<Opportunity> }) {
  return (
    <>
      <QueryState query={query}>
        {(opportunities) =>
          opportunities.length === 0 ? (
            <Card>
              <Text color="muted">No opportunities with this customer yet.</Text>
            </Card>
          ) : (
            <ListCard>
              {opportunities.map((opportunity) => (
                <OpportunityRow key={opportunity.id} opportunity={opportunity} isInCustomer />
              ))}
            </ListCard>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

interface CustomerOverviewProps {
  customer: Customer;
  opportunities: PagedQuery<Opportunity>;
  /** The caller's own. */
  visitsWithoutNote?: Visit[];
}

/** A customer's position, people, contacts and opportunities, below any prompt for a visit note. */
export function CustomerOverview({
  customer,
  opportunities,
  visitsWithoutNote = [],
}: CustomerOverviewProps) {
  const navigation = useNavigation();
  const { id, name, address, position, owner_name, contacts = [], members = [] } = customer;
  const isEditable = !customer.is_archived;
  const openForm = () => navigation.navigate('CustomerForm', { id });
  const addOpportunity = () => navigation.navigate('OpportunityForm', { customer: { id, name } });

  return (
    <>
      {!isEditable && <ArchivedNotice />}
      {visitsWithoutNote.length > 0 && (
        <ListCard>
          {visitsWithoutNote.map((visit) => (
            <VisitNotePrompt key={visit.id} visit={visit} isInCustomer />
          ))}
        </ListCard>
      )}
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Avatar name={name} size={48} />
          <View className="flex-1">
            <Text variant="title">{name}</Text>
            {address ? (
              <Text variant="secondary" selectable>
                {address}
              </Text>
            ) : null}
          </View>
        </View>
        {position && <CustomerMap position={position} />}
        <DetailRow label="Owner" value={owner_name} />
        <DetailRow
          label="Shared with"
          value={
            abridgeNames(
              members.map((member) => member.name),
              MAX_SHARED_NAME_COUNT,
            ) || 'Nobody'
          }
        />
      </Card>
      {!position && isEditable && (
        <Notice
          tone="violet"
          icon="location-outline"
          message="Put this customer on the map and visits log themselves."
          action={{ label: 'Set position', onPress: openForm }}
        />
      )}
      <SectionHeader
        title="Contacts"
        action={
          isEditable
            ? { label: contacts.length === 0 ? 'Add contact' : 'Edit contacts', onPress: openForm }
            : undefined
        }
      />
      {contacts.length === 0 ? (
        <Card>
          <Text color="muted">No contacts at this customer yet.</Text>
        </Card>
      ) : (
        <ListCard>
          {contacts.map((contact, index) => (
            <ContactRow key={index} contact={contact} />
          ))}
        </ListCard>
      )}
      <SectionHeader
        title="Opportunities"
        action={isEditable ? { label: 'New opportunity', onPress: addOpportunity } : undefined}
      />
      <CustomerOpportunities query={opportunities} />
    </>
  );
}
