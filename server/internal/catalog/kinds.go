package catalog

import "medley/server/api"

// supportsKind reports whether adapter implements the interface that models of kind need.
func supportsKind(adapter any, kind api.ModelKind) bool {
	switch kind {
	case api.ModelKindChat:
		_, ok := adapter.(ChatAdapter)
		return ok
	case api.ModelKindSearch:
		chatAdapter, ok := adapter.(ChatAdapter)
		return ok && chatAdapter.SupportsSearch()
	default:
		return false
	}
}
