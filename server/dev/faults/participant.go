package main

import (
	"context"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"

	"dogear/server/dev/apiclient"
	"dogear/server/dev/demo"
	"dogear/server/dev/testbed"
	"dogear/server/internal/apitypes"
)

const (
	messagesPerParticipant = 26
	ackTimeout             = 2 * time.Second
	maxReconnectDelay      = time.Second
	// readInterval is how many messages a buyer sends between reads. Sellers never read.
	readInterval = 10
)

// participant chats as the app does: it resends until it has an ack, and it reads the history only
// after connecting. A live event that the server loses therefore stays missing.
type participant struct {
	demo.Student
	campus         *campus
	partner        *participant
	conversationID uuid.UUID
	isBuyer        bool

	socket atomic.Pointer[websocket.Conn]
	acks   chan apitypes.Message

	acknowledged     []apitypes.Message
	lastReadSequence int

	mutex           sync.Mutex
	received        []apitypes.Message
	outOfOrderCount int
}

func newParticipant(campus *campus, student demo.Student) *participant {
	return &participant{Student: student, campus: campus, acks: make(chan apitypes.Message, 100)}
}

func (p *participant) keepConnected(ctx context.Context) {
	for testbed.Sleep(ctx, rand.N(maxReconnectDelay)) == nil {
		socket, err := p.campus.pickClient(p.Token).OpenSocket(ctx)
		if err != nil {
			continue
		}
		cancelClose := context.AfterFunc(ctx, func() { _ = socket.Close() })
		if p.fetchHistory(ctx) == nil {
			p.socket.Store(socket)
			p.readEvents(socket)
		}
		cancelClose()
		_ = socket.Close()
	}
}

func (p *participant) fetchHistory(ctx context.Context) error {
	var history []apitypes.Message
	for query := ""; ; {
		var page struct {
			Items      []apitypes.Message
			NextCursor string
		}
		path := "/conversations/" + p.conversationID.String() + "/messages" + query
		err := p.campus.pickClient(p.Token).Call(ctx, http.MethodGet, path, nil, &page)
		// A seller cannot see the conversation before its first message.
		if err != nil && !apiclient.HasStatus(err, http.StatusNotFound) {
			return err
		}
		history = append(history, page.Items...)
		if page.NextCursor == "" {
			break
		}
		query = "?cursor=" + url.QueryEscape(page.NextCursor)
	}
	for _, message := range slices.Backward(history) {
		p.receiveMessage(message)
	}
	return nil
}

func (p *participant) readEvents(socket *websocket.Conn) {
	for {
		var event struct {
			Type    string
			Message json.RawMessage
		}
		if socket.ReadJSON(&event) != nil {
			return
		}
		var message apitypes.Message
		// In an error event, message is text. The missing ack causes a resend.
		if json.Unmarshal(event.Message, &message) != nil {
			continue
		}
		switch event.Type {
		case "message.new":
			p.receiveMessage(message)
		case "message.ack":
			p.acks <- message
		}
	}
}

func (p *participant) receiveMessage(message apitypes.Message) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	switch nextSequence := len(p.received) + 1; {
	case message.Sequence == nextSequence:
		p.received = append(p.received, message)
	case message.Sequence > nextSequence:
		p.outOfOrderCount++
	}
}

func (p *participant) getReceived() (messages []apitypes.Message, outOfOrderCount int) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return slices.Clone(p.received), p.outOfOrderCount
}

func (p *participant) sendMessages(ctx context.Context) error {
	for index := range messagesPerParticipant {
		if err := testbed.Sleep(ctx, rand.N(2*workloadDuration/messagesPerParticipant)); err != nil {
			return err
		}
		event := apitypes.MessageSendEvent{
			Type: "message.send", ClientID: uuid.NewString(), ConversationID: p.conversationID,
			Body: new(fmt.Sprintf("Message %d from %s", index, p.DisplayName)),
		}
		err := testbed.WaitUntil(ctx, retryTimeout, func(context.Context) error { return p.sendOnce(event) })
		if err == nil && p.isBuyer && index%readInterval == 0 {
			err = p.markRead(ctx)
		}
		if err != nil {
			return fmt.Errorf("message %d of %s: %w", index, p.DisplayName, err)
		}
	}
	return nil
}

func (p *participant) sendOnce(event apitypes.MessageSendEvent) error {
	if socket := p.socket.Load(); socket != nil {
		_ = socket.WriteJSON(event)
	}
	for timeout := time.After(ackTimeout); ; {
		select {
		case message := <-p.acks:
			if message.ClientID == event.ClientID {
				p.acknowledged = append(p.acknowledged, message)
				return nil
			}
		case <-timeout:
			return fmt.Errorf("no ack within %s", ackTimeout)
		}
	}
}

func (p *participant) markRead(ctx context.Context) error {
	p.lastReadSequence = p.acknowledged[len(p.acknowledged)-1].Sequence
	request := apitypes.ReadRequest{LastReadSequence: p.lastReadSequence}
	return p.campus.callWithRetry(ctx, p.Token, http.MethodPost, "/conversations/"+p.conversationID.String()+"/read", request, nil)
}
