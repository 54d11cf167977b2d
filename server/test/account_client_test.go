package test

import (
	"bytes"
	"image"
	"image/png"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"medley/server/api"
	"medley/server/dev/devserver"
	"medley/server/internal/postgres"
)

// tablesWithoutOwner hold no row that belongs to a user. Every other table must get a row from
// populateAccount, which subjects it to the deletion, merge and export tests.
var tablesWithoutOwner = []string{
	"schema_migrations", "signup_counts", "sign_in_requests", "deleted_objects", "redeemed_transactions", "provider_operations",
}

// accountResources are what populateAccount created.
type accountResources struct {
	// idsByCollection maps the path before /{id} in a route to the id of one such resource.
	idsByCollection map[string]uuid.UUID
	promptID        uuid.UUID
	objectKeys      []string
}

func (c *client) issueReceipt(productID string) string {
	return decodeBody[devserver.IssuedReceipt](c.send("POST", "/dev/receipts", object{"productId": productID})).Receipt
}

func (c *client) redeemReceipt(receipt string) response {
	return c.send("POST", "/purchases", api.PurchaseRequest{Receipt: receipt})
}

func (c *client) restoreReceipt(receipt string) response {
	return c.send("POST", "/purchases", api.PurchaseRequest{Receipt: receipt, IsRestore: true})
}

// buyProduct returns the redeemed receipt.
func (c *client) buyProduct(productID string) string {
	receipt := c.issueReceipt(productID)
	c.redeemReceipt(receipt).requireSuccess()
	return receipt
}

func (c *client) listSessions() []api.DeviceSession {
	return decodeBody[api.SessionList](c.send("GET", "/sessions", nil)).Items
}

func (c *client) deleteAccount() {
	c.send("DELETE", "/account", nil).requireSuccess()
}

func (c *client) exportAccount() api.AccountExport {
	return decodeBody[api.AccountExport](c.send("GET", "/account/export", nil))
}

// convertGuest gives guest testEmail, which merges it if that address is registered.
func (f *fixture) convertGuest(guest *client) *client {
	return f.createClient(guest.send("POST", "/auth/convert", f.requestCode(testEmail)))
}

// populateAccount gives owner a row in every table of user data, except the transient credit_reservations.
func (f *fixture) populateAccount(owner *client) accountResources {
	var photo bytes.Buffer
	require.NoError(f.t, png.Encode(&photo, image.NewGray(image.Rect(0, 0, 8, 8))))
	upload := decodeBody[api.Upload](owner.sendFile("/uploads", "photo.png", photo.Bytes()))
	owner.buyProduct("plus_monthly")
	request := createChatRequest("hello")
	reply := owner.completeChat(request)
	owner.send("POST", "/messages/"+reply.ID.String()+"/report", object{"reason": "other"}).requireSuccess()
	owner.approvePairing(f.startPairing().UserCode).requireSuccess()
	owner.approvePairing(unknownUserCode)

	userID, rowID := owner.user.ID, uuid.New()
	outputKey, thumbnailKey := rowID.String()+".png", rowID.String()+"-thumbnail.png"
	for _, key := range []string{outputKey, thumbnailKey} {
		require.NoError(f.t, f.Objects.PutObject(f.t.Context(), key, "image/png", photo.Bytes()))
	}
	f.execSQL(`INSERT INTO merged_guests (guest_id, user_id) VALUES ($1, $2)`, rowID, userID)
	f.execSQL(`INSERT INTO message_attachments (message_id, position, upload_id) VALUES ($1, 0, $2)`, request.MessageID, upload.ID)
	f.execSQL(`INSERT INTO conversation_ngrams VALUES ($1, '{}') ON CONFLICT DO NOTHING`, request.ConversationID)
	f.execSQL(`INSERT INTO scans (id, user_id, text, credits_charged) VALUES ($1, $2, 'Notes', 1)`, rowID, userID)
	f.execSQL(`INSERT INTO documents (id, user_id, file_name, text) VALUES ($1, $2, 'notes.txt', 'Notes')`, rowID, userID)
	f.execSQL(`
		INSERT INTO tool_runs (id, user_id, operation, model_id, input_text, status)
		VALUES ($1, $2, 'rewrite', 'swift', 'Notes', 'done')`, rowID, userID)
	f.execSQL(`
		INSERT INTO photo_analyses (id, user_id, upload_id, model_id, summary, labels, credits_charged)
		VALUES ($1, $2, $3, 'iris', 'A square', '[]', 1)`, rowID, userID, upload.ID)
	f.execSQL(`
		INSERT INTO media_jobs (id, user_id, type, model_id, prompt, params, status, output_key, thumbnail_key, credits_reserved)
		VALUES ($1, $2, 'image', 'sketch', 'A square', '{}', 'succeeded', $3, $4, 4)`, rowID, userID, outputKey, thumbnailKey)

	return accountResources{
		idsByCollection: map[string]uuid.UUID{
			"/sessions":      owner.listSessions()[0].ID,
			"/conversations": request.ConversationID,
			"/messages":      reply.ID,
			"/uploads":       upload.ID,
			"/documents":     rowID,
			"/tools/runs":    rowID,
			"/analyses":      rowID,
			"/jobs":          rowID,
		},
		promptID:   request.MessageID,
		objectKeys: append(f.queryTexts(`SELECT object_key FROM uploads WHERE id = $1`, upload.ID), outputKey, thumbnailKey),
	}
}

// countUserRows returns the row count of every table that can hold a user's data.
func (f *fixture) countUserRows() map[string]int {
	rowCounts := map[string]int{}
	for _, table := range f.queryTexts(
		`SELECT tablename::text FROM pg_tables WHERE schemaname = current_schema() AND tablename <> ALL ($1)`, tablesWithoutOwner) {
		rowCounts[table] = f.countRows(table)
	}
	return rowCounts
}

func (f *fixture) queryTexts(sql string, args ...any) []string {
	texts, err := postgres.QueryAll(f.t.Context(), f.Pool, pgx.RowTo[string], sql, args...)
	require.NoError(f.t, err)
	return texts
}
