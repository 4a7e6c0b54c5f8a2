from apiflask import APIBlueprint

blueprint = APIBlueprint("assistant", __name__)
