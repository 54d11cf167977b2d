package httpapi

import (
	"context"
	"net/http"
	"strings"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"medley/server/api"
	"medley/server/internal/account"
	"medley/server/internal/apperror"
)

// ipv6PrefixBits is the block that one subscriber usually controls.
const ipv6PrefixBits = 64

const pairingPollRoute = "POST /auth/pairings/token"

// publicRoutes need no session. They are the operations with `security: []` in openapi.yaml.
var publicRoutes = map[string]bool{
	"GET /healthz":          true,
	"POST /auth/anonymous":  true,
	"POST /auth/magic-link": true,
	"GET /auth/link":        true,
	"POST /auth/verify":     true,
	"GET /files/{key}":      true,

	"POST /auth/pairings": true,
	pairingPollRoute:      true,
}

// watchRoutes are the only routes that a watch session may call.
var watchRoutes = map[string]bool{
	"GET /models":                      true,
	"GET /voices":                      true,
	"GET /settings":                    true,
	"GET /conversations":               true,
	"GET /conversations/{id}/messages": true,
	"POST /chat":                       true,
	"POST /messages/{id}/replies":      true,
	"GET /messages/{id}/events":        true,
	"POST /messages/{id}/stop":         true,
}

type sessionContextKey struct{}

// Authorize is the middleware that applies rate limits and puts the caller's session in the context.
func (s *Server) Authorize(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		ctx, err := s.authorizeRequest(r)
		if err != nil {
			WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (s *Server) authorizeRequest(r *http.Request) (context.Context, error) {
	ctx, route := r.Context(), getRoute(r)
	if strings.HasPrefix(route, "POST /auth/") {
		if err := s.Limiter.Check(ctx, s.getAuthRule(route), getClientAddress(r)); err != nil {
			return nil, err
		}
	}
	if publicRoutes[route] {
		return ctx, nil
	}
	session, err := s.Accounts.Authenticate(ctx, strings.TrimPrefix(r.Header.Get("Authorization"), "Bearer "))
	if err != nil {
		return nil, err
	}
	// A 401 would make the watch discard its valid token.
	if session.Kind == account.SessionKindWatch && !watchRoutes[route] {
		return nil, apperror.New(api.ErrorCodeForbidden, "a watch session may not call %s", route)
	}
	return context.WithValue(ctx, sessionContextKey{}, session), s.checkUserRates(ctx, route, session.UserID)
}

func getRoute(r *http.Request) string {
	return r.Method + " " + chi.RouteContext(r.Context()).RoutePattern()
}

func getSession(r *http.Request) account.Session {
	return r.Context().Value(sessionContextKey{}).(account.Session)
}

// GetUserID returns the caller of a request that passed Authorize.
func GetUserID(r *http.Request) uuid.UUID {
	return getSession(r).UserID
}

// getClientAddress returns the caller's IPv4 address or IPv6 block.
func getClientAddress(r *http.Request) string {
	address := middleware.GetClientIPAddr(r.Context())
	if prefix, err := address.Prefix(ipv6PrefixBits); err == nil && address.Is6() {
		return prefix.String()
	}
	return address.String()
}
