import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Customer, CustomerPosition } from '../../../api/schema';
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
import { abridgeNames } from '../../../utils/abridgeNames';
import { getBounds } from '../../../utils/geo';
import { useAttention } from '../../portal/queries';
import { useOpportunities } from '../queries';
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

function VisitPrompts({ customerId }: { customerId: string }) {
  const visits = useAttention().data?.visits.filter((visit) => visit.customer_id === customerId);
  if (!visits?.length) return null;
  return (
    <ListCard>
      {visits.map((visit) => (
        <VisitNotePrompt key={visit.id} visit={visit} />
      ))}
    </ListCard>
  );
}

function CustomerOpportunities({ customerId }: { customerId: string }) {
  const query = useOpportunities({ customer_id: customerId });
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

/** The member's visits without a note, and a customer's position, people, contacts and opportunities. */
export function CustomerOverview({ customer }: { customer: Customer }) {
  const navigation = useNavigation();
  const { id, name, address, position, owner_name, contacts = [], members = [] } = customer;
  const isEditable = !customer.is_archived;
  const openForm = () => navigation.navigate('CustomerForm', { id });
  const addOpportunity = () => navigation.navigate('OpportunityForm', { customer: { id, name } });

  return (
    <>
      {!isEditable && <ArchivedNotice />}
      <VisitPrompts customerId={id} />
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
      <CustomerOpportunities customerId={id} />
    </>
  );
}
