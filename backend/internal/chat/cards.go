package chat

import (
	"context"

	"github.com/google/uuid"

	"daymark/backend/internal/api"
	"daymark/backend/internal/db"
	"daymark/backend/internal/organisation"
	"daymark/backend/internal/platform/page"
)

// CardLoader returns the current cards of those ids that caller may open, and omits every other id.
// It need not set Type, ID or IsAvailable. It must query through queries alone, which may be a transaction.
type CardLoader func(ctx context.Context, queries *db.Queries, caller organisation.Caller, ids []uuid.UUID) (map[uuid.UUID]api.Card, error)

// RegisterCard lets records of cardType be shared into threads. The server calls it before the first request.
func (s *Service) RegisterCard(cardType api.CardType, loader CardLoader) {
	s.cardLoaders[cardType] = loader
}

// LoadCards returns the cards of those ids that caller may open. It runs no query when ids is empty.
func (s *Service) LoadCards(ctx context.Context, queries *db.Queries, caller organisation.Caller, cardType api.CardType, ids []uuid.UUID) (map[uuid.UUID]api.Card, error) {
	loader, isRegistered := s.cardLoaders[cardType]
	if !isRegistered || len(ids) == 0 {
		return map[uuid.UUID]api.Card{}, nil
	}
	cards, err := loader(ctx, queries, caller, ids)
	for id, card := range cards {
		card.Type, card.ID, card.IsAvailable = cardType, &id, true
		cards[id] = card
	}
	return cards, err
}

// addCards sets the card of each of messages, whose rows have the same indexes.
func (s *Service) addCards(ctx context.Context, queries *db.Queries, caller organisation.Caller, rows []db.MessageDetail, messages []api.Message) error {
	indexesByType := map[api.CardType][]int{}
	for index, row := range rows {
		if row.CardType != nil {
			cardType := api.CardType(*row.CardType)
			indexesByType[cardType] = append(indexesByType[cardType], index)
		}
	}
	for cardType, indexes := range indexesByType {
		cards, err := s.LoadCards(ctx, queries, caller, cardType, page.Map(indexes, func(index int) uuid.UUID { return *rows[index].CardID }))
		if err != nil {
			return err
		}
		for _, index := range indexes {
			card := cards[*rows[index].CardID] // The zero value is the unavailable card.
			card.Type = cardType
			messages[index].Card = &card
		}
	}
	return nil
}
