package socket

import (
	"slices"
	"sync"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

// Limits per user and instance.
const (
	maxSocketsPerUser = 10
	framesPerSecond   = 50
	frameBurst        = 300
)

type userSockets struct {
	// connections is oldest first. It is replaced, never changed, so readers need no copy.
	connections  []*connection
	frameLimiter *rate.Limiter
}

// registry indexes this instance's connections by user.
type registry struct {
	mutex sync.RWMutex
	users map[uuid.UUID]*userSockets
	// isAccepting is true while events flow, so that no connection can miss one.
	isAccepting bool
	// connectionGroup counts the connections between add and remove.
	connectionGroup sync.WaitGroup
}

// add registers added and returns its user's frame limiter, or reports false while not accepting.
// Past maxSocketsPerUser it closes the oldest, which is usually left over from a lost network.
func (r *registry) add(added *connection) (*rate.Limiter, bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if !r.isAccepting {
		return nil, false
	}
	user := r.users[added.session.UserID]
	if user == nil {
		user = &userSockets{frameLimiter: rate.NewLimiter(framesPerSecond, frameBurst)}
		r.users[added.session.UserID] = user
	}
	open := slices.DeleteFunc(slices.Clone(user.connections), (*connection).isClosing)
	if len(open) >= maxSocketsPerUser {
		open[0].close(websocket.ClosePolicyViolation)
	}
	user.connections = append(slices.Clip(user.connections), added)
	r.connectionGroup.Add(1)
	return user.frameLimiter, true
}

func (r *registry) remove(removed *connection) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	user := r.users[removed.session.UserID]
	user.connections = slices.DeleteFunc(slices.Clone(user.connections), func(c *connection) bool { return c == removed })
	if len(user.connections) == 0 {
		delete(r.users, removed.session.UserID)
	}
	r.connectionGroup.Done()
}

func (r *registry) setAccepting(isAccepting bool) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.isAccepting = isAccepting
}

func (r *registry) listByUser(userID uuid.UUID) []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	if user := r.users[userID]; user != nil {
		return user.connections
	}
	return nil
}

func (r *registry) listAll() []*connection {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	connections := make([]*connection, 0, len(r.users))
	for _, user := range r.users {
		connections = append(connections, user.connections...)
	}
	return connections
}

func (r *registry) isEmpty() bool {
	r.mutex.RLock()
	defer r.mutex.RUnlock()
	return len(r.users) == 0
}

func (r *registry) sendToUser(userID uuid.UUID, event any) {
	frame := encodeFrame(event)
	for _, c := range r.listByUser(userID) {
		c.send(frame)
	}
}

func (r *registry) closeUsers(userIDs []uuid.UUID, code int) {
	for _, userID := range userIDs {
		for _, c := range r.listByUser(userID) {
			c.close(code)
		}
	}
}

func (r *registry) closeAll(code int) {
	for _, c := range r.listAll() {
		c.close(code)
	}
}
