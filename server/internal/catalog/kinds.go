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
	case api.ModelKindImage:
		_, ok := adapter.(ImageAdapter)
		return ok
	case api.ModelKindVideo:
		_, ok := adapter.(VideoAdapter)
		return ok
	case api.ModelKindMusic:
		_, ok := adapter.(MusicAdapter)
		return ok
	case api.ModelKindSfx:
		_, ok := adapter.(SoundEffectAdapter)
		return ok
	default:
		return false
	}
}
