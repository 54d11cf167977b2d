package completion

// PeopleInstruction belongs in the system prompt of every call that includes a photo.
const PeopleInstruction = "Describe people in images by appearance and activity only. " +
	"Never identify or name a person from an image, even if asked to."
