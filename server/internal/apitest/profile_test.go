package apitest

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"dogear/server/internal/apitypes"
	"dogear/server/internal/testenv"
)

func getProfile(student *testenv.Student) apitypes.User {
	return testenv.Decode[apitypes.User](student.Get("/me"))
}

func TestAProfilePatchChangesOnlyItsFields(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")
	expected := getProfile(maya)
	expected.DisplayName, expected.NotifyMessages = "Maya O.", false

	updated := testenv.Decode[apitypes.User](maya.Patch("/me", testenv.Object{"displayName": " Maya\nO. ", "notifyMessages": false}))

	assert.Equal(t, expected, updated)
	assert.Equal(t, expected, getProfile(maya))
}

func TestAProfilePatchIgnoresFieldsThatAreNotEditable(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")
	expected := getProfile(maya)

	updated := testenv.Decode[apitypes.User](maya.Patch("/me", testenv.Object{"email": unknownEmail, "status": "deleted"}))

	assert.Equal(t, expected, updated)
}

func TestSavedCoursesAreNormalizedWithoutDuplicates(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")

	maya.Patch("/me", testenv.Object{"savedCourses": []string{"chm113", "cs 101", " Chm 113 "}})

	assert.Equal(t, []string{"CHM 113", "CS 101"}, getProfile(maya).SavedCourses)
}

func TestAtMostTenCoursesAreSaved(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")
	codes := make([]string, 11)
	for index := range codes {
		codes[index] = fmt.Sprintf("CS %d", 100+index)
	}

	maya.Patch("/me", testenv.Object{"savedCourses": codes[:10]})
	maya.Patch("/me", testenv.Object{"savedCourses": codes}).RequireFieldError("savedCourses")

	assert.Equal(t, codes[:10], getProfile(maya).SavedCourses)
}

func TestAnInvalidProfilePatchChangesNothing(t *testing.T) {
	maya := testenv.Start(t).CreateStudent("Maya")
	expected := getProfile(maya)

	response := maya.Patch("/me", testenv.Object{"displayName": "M", "savedCourses": []string{"C 113"}, "notifyPriceDrops": false})

	response.RequireFieldError("displayName")
	response.RequireFieldError("savedCourses")
	assert.Equal(t, expected, getProfile(maya))
}
