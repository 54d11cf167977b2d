package account

// userTable is a table that holds a user's data. Deletion needs no entry here, because every such
// table cascades from users.
type userTable struct {
	name string
	// ownerCondition selects the rows of the user whose id is $1.
	ownerCondition string
	// isMerged moves a guest's rows to the account by updating user_id. Child rows follow their parent.
	isMerged bool
	// sortColumn orders the rows of an export. It may be empty.
	sortColumn string
	// fileColumns hold object keys.
	fileColumns []string
}

const (
	ownedByUser         = `user_id = $1`
	ownedByConversation = `conversation_id IN (SELECT id FROM conversations WHERE user_id = $1)`
	ownedByMessage      = `message_id IN (SELECT id FROM messages WHERE ` + ownedByConversation + `)`
)

// userTables drives the export and the guest merge. The API tests compare it with the schema.
// The search index, conversation_ngrams, is left out because it is derived from messages.
var userTables = []userTable{
	{name: "users", ownerCondition: `id = $1`},
	{name: "merged_guests", ownerCondition: ownedByUser},
	{name: "settings", ownerCondition: ownedByUser},
	{name: "sessions", ownerCondition: ownedByUser, sortColumn: "created_at"},
	{name: "watch_pairings", ownerCondition: `approver_session_id IN (SELECT id FROM sessions WHERE user_id = $1)`},
	{name: "watch_pairing_failures", ownerCondition: ownedByUser, isMerged: true},
	{name: "credit_ledger", ownerCondition: ownedByUser, sortColumn: "created_at"},
	{name: "credit_reservations", ownerCondition: ownedByUser},
	{name: "purchases", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true},
	{name: "subscriptions", ownerCondition: ownedByUser, isMerged: true},
	{name: "uploads", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true, fileColumns: []string{"object_key"}},
	{name: "documents", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true, fileColumns: []string{"object_key"}},
	{name: "conversations", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true},
	{name: "messages", ownerCondition: ownedByConversation, sortColumn: "created_at"},
	{name: "message_attachments", ownerCondition: ownedByMessage},
	{name: "reply_reports", ownerCondition: ownedByMessage, sortColumn: "created_at"},
	{name: "tool_runs", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true},
	{name: "scans", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true},
	{name: "photo_analyses", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true},
	{name: "media_jobs", ownerCondition: ownedByUser, sortColumn: "created_at", isMerged: true, fileColumns: []string{"output_key", "thumbnail_key"}},
}
