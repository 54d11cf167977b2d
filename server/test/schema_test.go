package test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestServe_RefusesSchemaWithPendingMigration(t *testing.T) {
	f := newFixture(t)
	f.createGuest() // The fixture's own process has passed the check once it answers.
	f.execSQL(`UPDATE schema_migrations SET version = version - 1`)

	assert.ErrorContains(t, f.Serve(t.Context(), nil, nil), "medley migrate")
}

func TestServe_AcceptsSchemaOfNewerBinary(t *testing.T) {
	f := newFixture(t)
	f.execSQL(`UPDATE schema_migrations SET version = version + 1`)

	_, url := f.startProcess()

	downloadURL(t, url+"/healthz").requireSuccess()
}
