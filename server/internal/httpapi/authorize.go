package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/google/uuid"

	"medley/server/internal/account"
	"medley/server/internal/ratelimit"
)

// ipv6PrefixBits is the block that one subscriber usually controls.
const ipv6PrefixBits = 64

// publicRoutes need no session. They are the operations with `security: []` in openapi.yaml.
var publicRoutes = map[string]bool{
	"GET /healthz":          true,
	"POST /auth/anonymous":  true,
	"POST /auth/magic-link": true,
	"GET /auth/link":        true,
	"POST /auth/verify":     true,
	"GET /files/{key}":      true,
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
		rule := ratelimit.Rule{Name: "auth requests per address", Count: s.Config.AuthRequestsPerMinute, Period: time.Minute}
		if err := s.Limiter.Check(ctx, rule, getClientAddress(r)); err != nil {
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
	rule := ratelimit.Rule{Name: "requests per user", Count: s.Config.UserRequestsPerMinute, Period: time.Minute}
	return context.WithValue(ctx, sessionContextKey{}, session), s.Limiter.Check(ctx, rule, session.UserID.String())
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
