from apiflask import APIBlueprint

blueprint = APIBlueprint("species", __name__)
