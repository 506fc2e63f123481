package chat_test

import (
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/backend/internal/api"
	"daymark/backend/internal/apitest"
)

func TestMessageNeedsContentWithinTheLimit(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.ben.PostMessage(f.group, JSON{"body": " \n"}).RequireFieldError("body")
	f.ben.PostMessage(f.group, JSON{"body": strings.Repeat("好", 4001)}).RequireFieldError("body")
	f.ben.PostMessage(f.group, JSON{"body": strings.Repeat("好", 4000)}).RequireSuccess()
}

func TestRepeatedMessageIsStoredOnce(t *testing.T) {
	f := newFixture(apitest.New(t))
	body := JSON{"id": uuid.New(), "body": "Hello"}
	send := func() *apitest.Response { return f.ben.PostMessage(f.group, body) }

	require.Equal(t, []int{201, 201, 201}, apitest.ListStatuses(apitest.SendConcurrently(send, send, send)))

	require.Len(t, f.listMessages(f.cal), 1)
	f.cal.PostMessage(f.group, body).RequireError(http.StatusConflict, "id_conflict")
}

func TestDeletionErasesTheMessageAndItsQuotes(t *testing.T) {
	f := newFixture(apitest.New(t))
	photo := f.ben.UploadPhoto()
	message := apitest.Decode[api.Message](f.ben.PostMessage(f.group, JSON{"body": "Door code 4411", "image_file_id": photo.ID}))
	reply := apitest.Decode[api.Message](f.cal.PostMessage(f.group, JSON{"body": "Thanks", "reply_to_id": message.ID}))
	require.Equal(t, "Door code 4411", reply.ReplyTo.Body)

	f.deleteMessage(f.ben, message).RequireSuccess()

	changes := f.listChanges(f.cal, reply.Version).Items
	require.Equal(t, []string{"", "Thanks"}, listBodies(changes))
	require.True(t, changes[0].IsDeleted)
	require.Nil(t, changes[0].Image)
	require.Equal(t, &api.MessageQuote{ID: message.ID, SenderName: "Ben", IsDeleted: true}, changes[1].ReplyTo)
	require.Equal(t, changes[1].Version, f.getThread(f.cal).Version)
	require.NotEqual(t, http.StatusOK, f.cal.Download(photo.ID).Status)
}

func TestDeletionRemovesTheImageFromTheDisk(t *testing.T) {
	env := apitest.NewIsolated(t)
	f := newFixture(env)
	photo := f.ben.UploadPhoto()
	message := apitest.Decode[api.Message](f.ben.PostMessage(f.group, JSON{"image_file_id": photo.ID}))
	env.StartJobs()

	f.deleteMessage(f.ben, message).RequireSuccess()

	f.ben.Download(photo.ID).RequireStatus(http.StatusNotFound)
	env.WaitUntil(func() bool {
		entries, err := os.ReadDir(filepath.Join(env.UploadDir, f.ben.OrgID.String()))
		return err == nil && len(entries) == 0
	})
}

func TestOnlyTheSenderDeletesAMessage(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.deleteMessage(f.ben, f.cal.SendText(f.group, "Mine")).RequireStatus(http.StatusForbidden)
}

func TestReplyCannotQuoteAnotherThread(t *testing.T) {
	f := newFixture(apitest.New(t))
	private := f.ben.SendText(f.ben.OpenDirectThread(f.admin), "Private")

	f.ben.PostMessage(f.group, JSON{"body": "Look", "reply_to_id": private.ID}).RequireFieldError("reply_to_id")
}

func TestImageFollowsItsThread(t *testing.T) {
	f := newFixture(apitest.New(t))
	photo := f.ben.UploadPhoto()
	f.ben.PostMessage(f.group, JSON{"image_file_id": photo.ID}).RequireSuccess()

	require.Equal(t, &photo, f.listMessages(f.cal)[0].Image)
	f.cal.Download(photo.ID).RequireSuccess()
	f.removeMember(f.ben, f.cal).RequireSuccess()
	require.NotEqual(t, http.StatusOK, f.cal.Download(photo.ID).Status)
	require.NotEqual(t, http.StatusOK, f.admin.Download(photo.ID).Status)
}

func TestImageMustBeTheSendersPhoto(t *testing.T) {
	f := newFixture(apitest.New(t))

	f.ben.PostMessage(f.group, JSON{"image_file_id": f.cal.UploadPhoto().ID}).RequireFieldError("image_file_id")
	f.ben.PostMessage(f.group, JSON{"image_file_id": f.ben.UploadDocument().ID}).RequireFieldError("image_file_id")
}

func TestCardShowsNothingToAReaderWhoCannotOpenIt(t *testing.T) {
	f := newFixture(apitest.New(t))
	request := apitest.Decode[api.Request](f.ben.Submit(api.RequestKindLeave, JSON{"start_date": "2027-03-08", "end_date": "2027-03-08"}))
	task := f.ben.CreateTask(nil)

	for cardType, id := range map[api.CardType]uuid.UUID{api.CardTypeRequest: request.ID, api.CardTypeTask: task.ID} {
		body := JSON{"card": JSON{"type": cardType, "id": id}}
		require.True(t, apitest.Decode[api.Message](f.ben.PostMessage(f.group, body)).Card.IsAvailable)
		require.Equal(t, &api.Card{Type: cardType}, f.listMessages(f.cal)[0].Card)
		f.cal.PostMessage(f.group, body).RequireFieldError("card")
	}
}

func TestCardShowsTheCurrentState(t *testing.T) {
	f := newFixture(apitest.New(t))
	task := f.ben.CreateTask(JSON{"assignee_id": f.cal.ID})
	f.ben.PostMessage(f.group, JSON{"card": JSON{"type": "task", "id": task.ID}}).RequireSuccess()

	f.cal.Patch("/tasks/"+task.ID.String(), JSON{"state": "done"}).RequireSuccess()

	require.Equal(t, api.TaskStateDone, *f.listMessages(f.ben)[0].Card.TaskState)
}
